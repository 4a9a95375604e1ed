import { onlyFor } from '@/navigation/onlyFor';
import { ImportScreen } from '@/roster/ImportScreen';

export default onlyFor(['admin'], ImportScreen);
