import { EventEditorScreen } from '@/schedule/EventEditorScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['coach', 'admin'], EventEditorScreen);
