import { SessionScreen } from '@/bookings/SessionScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], SessionScreen);
