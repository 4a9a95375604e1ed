import { ImportScreen } from '@/roster/ImportScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], ImportScreen);
