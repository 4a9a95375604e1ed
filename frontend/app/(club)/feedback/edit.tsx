import { FeedbackEditorScreen } from '@/feedback/FeedbackEditorScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['coach'], FeedbackEditorScreen);
