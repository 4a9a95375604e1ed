import { ToolsScreen } from '@/people/ToolsScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], ToolsScreen);
