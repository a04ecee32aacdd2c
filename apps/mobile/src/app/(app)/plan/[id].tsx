import { restrictToRoles } from '@/core/navigation/role-guard';
import { PlanScreen } from '@/features/construction-plans/presentation/screens/plan-screen';

export default restrictToRoles(PlanScreen, ['dispatcher', 'unit']);
