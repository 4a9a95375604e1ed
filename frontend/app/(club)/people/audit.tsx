import { AuditScreen } from '@/audit/AuditScreen';
import { onlyFor } from '@/shell/onlyFor';

export default onlyFor(['admin'], AuditScreen);
