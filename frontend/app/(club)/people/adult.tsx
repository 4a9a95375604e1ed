import { AccountScreen } from '@/people/AccountScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], AccountScreen);
