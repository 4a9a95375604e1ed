import { InviteScreen } from '@/people/InviteScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], InviteScreen);
