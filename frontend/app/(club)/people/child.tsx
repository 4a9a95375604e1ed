import { onlyFor } from '@/navigation/onlyFor';
import { ChildScreen } from '@/people/ChildScreen';

export default onlyFor(['admin'], ChildScreen);
