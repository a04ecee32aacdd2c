import { restrictToRoles } from '@/core/navigation/role-guard';
import { HazardsScreen } from '@/features/hazards/presentation/screens/hazards-screen';

export default restrictToRoles(HazardsScreen, ['dispatcher']);
