import { SquadCoverageScreen } from '@/feedback/SquadCoverageScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], SquadCoverageScreen);
