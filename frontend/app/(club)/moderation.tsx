import { ModerationScreen } from '@/moderation/ModerationScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], ModerationScreen);
