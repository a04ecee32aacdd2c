import { restrictToRoles } from '@/core/navigation/role-guard';
import { LinesScreen } from '@/features/admin/presentation/screens/lines-screen';

export default restrictToRoles(LinesScreen, ['admin']);
