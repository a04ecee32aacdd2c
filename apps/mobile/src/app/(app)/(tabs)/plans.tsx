import { restrictToRoles } from '@/core/navigation/role-guard';
import { PlansScreen } from '@/features/construction-plans/presentation/screens/plans-screen';

export default restrictToRoles(PlansScreen, ['dispatcher', 'unit']);
