import { onlyFor } from '@/navigation/onlyFor';
import { InviteScreen } from '@/people/InviteScreen';

export default onlyFor(['admin'], InviteScreen);
