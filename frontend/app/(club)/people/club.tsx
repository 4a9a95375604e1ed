import { ClubScreen } from '@/people/ClubScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], ClubScreen);
