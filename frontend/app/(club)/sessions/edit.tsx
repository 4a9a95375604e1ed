import { SessionEditorScreen } from '@/bookings/SessionEditorScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['admin'], SessionEditorScreen);
