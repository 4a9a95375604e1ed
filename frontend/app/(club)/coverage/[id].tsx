import { SquadCoverageScreen } from '@/coverage/SquadCoverageScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['admin'], SquadCoverageScreen);
