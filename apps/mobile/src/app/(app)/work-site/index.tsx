import { restrictToRoles } from '@/core/navigation/role-guard';
import { ActiveWorkSitesScreen } from '@/features/work-sites/presentation/screens/active-work-sites-screen';

export default restrictToRoles(ActiveWorkSitesScreen, ['dispatcher']);
