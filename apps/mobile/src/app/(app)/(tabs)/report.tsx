import { restrictToRoles } from '@/core/navigation/role-guard';
import { ReportTabScreen } from '@/features/hazards/presentation/screens/hazard-report-screen';

export default restrictToRoles(ReportTabScreen, ['inspector']);
