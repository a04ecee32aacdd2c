import { OUTBOX_ROLES } from '@/composition/features/outbox';
import { restrictToRoles } from '@/core/navigation/role-guard';
import { UnsentItemsScreen } from '@/features/outbox/presentation/screens/unsent-items-screen';

export default restrictToRoles(UnsentItemsScreen, OUTBOX_ROLES);
