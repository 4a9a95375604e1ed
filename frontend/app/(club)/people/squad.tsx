import { onlyFor } from '@/navigation/onlyFor';
import { SquadScreen } from '@/people/SquadScreen';

export default onlyFor(['admin'], SquadScreen);
