import { MoveScreen } from '@/membership/MoveScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], MoveScreen);
