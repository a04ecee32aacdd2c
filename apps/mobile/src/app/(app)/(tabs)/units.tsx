import { restrictToRoles } from '@/core/navigation/role-guard';
import { UnitsScreen } from '@/features/admin/presentation/screens/units-screen';

export default restrictToRoles(UnitsScreen, ['admin']);
