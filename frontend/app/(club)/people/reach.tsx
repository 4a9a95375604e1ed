import { ReachScreen } from '@/reach/ReachScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], ReachScreen);
