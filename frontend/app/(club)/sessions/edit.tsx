import { SessionEditorScreen } from '@/bookings/SessionEditorScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], SessionEditorScreen);
