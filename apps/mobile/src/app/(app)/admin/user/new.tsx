import { restrictToRoles } from '@/core/navigation/role-guard';
import { UserFormScreen } from '@/features/admin/presentation/screens/user-form-screen';

export default restrictToRoles(UserFormScreen, ['admin']);
