import { onlyFor } from '@/navigation/onlyFor';
import { ToolsScreen } from '@/people/ToolsScreen';

export default onlyFor(['admin'], ToolsScreen);
