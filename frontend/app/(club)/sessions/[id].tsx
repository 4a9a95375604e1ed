import { SessionScreen } from '@/bookings/SessionScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['admin'], SessionScreen);
