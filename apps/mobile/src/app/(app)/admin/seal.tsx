import { restrictToRoles } from '@/core/navigation/role-guard';
import { SealScreen } from '@/features/admin/presentation/screens/seal-screen';

export default restrictToRoles(SealScreen, ['admin']);
