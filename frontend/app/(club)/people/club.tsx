import { onlyFor } from '@/navigation/onlyFor';
import { ClubScreen } from '@/people/ClubScreen';

export default onlyFor(['admin'], ClubScreen);
