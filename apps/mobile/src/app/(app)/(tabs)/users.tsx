import { restrictToRoles } from '@/core/navigation/role-guard';
import { UsersScreen } from '@/features/admin/presentation/screens/users-screen';

export default restrictToRoles(UsersScreen, ['admin']);
