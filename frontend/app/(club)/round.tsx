import { RoundScreen } from '@/round/RoundScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['coach'], RoundScreen);
