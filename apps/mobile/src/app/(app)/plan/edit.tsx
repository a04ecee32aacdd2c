import { restrictToRoles } from '@/core/navigation/role-guard';
import { EditPlanScreen } from '@/features/construction-plans/presentation/screens/plan-form-screen';

export default restrictToRoles(EditPlanScreen, ['unit']);
