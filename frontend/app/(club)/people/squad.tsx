import { SquadScreen } from '@/people/SquadScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], SquadScreen);
