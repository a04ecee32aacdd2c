import { restrictToRoles } from '@/core/navigation/role-guard';
import { TrainsScreen } from '@/features/admin/presentation/screens/trains-screen';

export default restrictToRoles(TrainsScreen, ['admin']);
