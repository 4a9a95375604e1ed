import { FeedbackEditorScreen } from '@/feedback/FeedbackEditorScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['coach'], FeedbackEditorScreen);
