import { onlyFor } from '@/navigation/onlyFor';
import { AccountScreen } from '@/people/AccountScreen';

export default onlyFor(['admin'], AccountScreen);
