import { onlyFor } from '@/navigation/onlyFor';
import { RulesEditorScreen } from '@/privacy/RulesEditorScreen';

export default onlyFor(['admin'], RulesEditorScreen);
