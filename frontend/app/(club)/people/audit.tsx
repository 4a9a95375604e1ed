import { AuditScreen } from '@/audit/AuditScreen';
import { onlyFor } from '@/navigation/onlyFor';

export default onlyFor(['admin'], AuditScreen);
