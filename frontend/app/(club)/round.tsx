import { onlyFor } from '@/navigation/onlyFor';
import { RoundScreen } from '@/round/RoundScreen';

export default onlyFor(['coach'], RoundScreen);
