import { onlyFor } from '@/navigation/onlyFor';
import { PhrasesScreen } from '@/phrases/PhrasesScreen';

export default onlyFor(['coach', 'admin'], PhrasesScreen);
