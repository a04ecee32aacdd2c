import { restrictToRoles } from '@/core/navigation/role-guard';
import { LineFormScreen } from '@/features/admin/presentation/screens/line-form-screen';

export default restrictToRoles(LineFormScreen, ['admin']);
