import { onlyFor } from '@/navigation/onlyFor';
import { ReachScreen } from '@/reach/ReachScreen';

export default onlyFor(['admin'], ReachScreen);
