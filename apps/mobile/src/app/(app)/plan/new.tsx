import { restrictToRoles } from '@/core/navigation/role-guard';
import { NewPlanScreen } from '@/features/construction-plans/presentation/screens/plan-form-screen';

export default restrictToRoles(NewPlanScreen, ['unit']);
