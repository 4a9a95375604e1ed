import { RulesEditorScreen } from '@/privacy/RulesEditorScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], RulesEditorScreen);
