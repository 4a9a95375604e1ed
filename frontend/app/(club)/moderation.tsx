import { ModerationScreen } from '@/moderation/ModerationScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['admin'], ModerationScreen);
