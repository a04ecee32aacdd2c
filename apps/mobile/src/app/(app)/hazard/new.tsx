import { restrictToRoles } from '@/core/navigation/role-guard';
import { NewHazardScreen } from '@/features/hazards/presentation/screens/hazard-report-screen';

export default restrictToRoles(NewHazardScreen, ['dispatcher', 'inspector']);
