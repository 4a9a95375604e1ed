import { PhrasesScreen } from '@/phrases/PhrasesScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['coach', 'admin'], PhrasesScreen);
