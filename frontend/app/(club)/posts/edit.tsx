import { PostEditorScreen } from '@/feed/PostEditorScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['coach', 'admin'], PostEditorScreen);
