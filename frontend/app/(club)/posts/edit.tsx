import { PostEditorScreen } from '@/feed/PostEditorScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['coach', 'admin'], PostEditorScreen);
