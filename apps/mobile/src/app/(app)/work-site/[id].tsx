import { restrictToRoles } from '@/core/navigation/role-guard';
import { WorkSiteScreen } from '@/features/work-sites/presentation/screens/work-site-screen';

export default restrictToRoles(WorkSiteScreen, ['dispatcher']);
