import { MoveScreen } from '@/membership/MoveScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['admin'], MoveScreen);
