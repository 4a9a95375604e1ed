import { onlyFor } from '@/navigation/onlyFor';
import { EventEditorScreen } from '@/schedule/EventEditorScreen';

export default onlyFor(['coach', 'admin'], EventEditorScreen);
