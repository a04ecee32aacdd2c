import { restrictToRoles } from '@/core/navigation/role-guard';
import { MyReportsScreen } from '@/features/hazards/presentation/screens/my-reports-screen';

export default restrictToRoles(MyReportsScreen, ['inspector']);
