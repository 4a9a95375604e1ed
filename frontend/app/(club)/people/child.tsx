import { ChildScreen } from '@/people/ChildScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], ChildScreen);
