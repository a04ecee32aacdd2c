import { restrictToRoles } from '@/core/navigation/role-guard';
import { RunningScreen } from '@/features/running-plans/presentation/screens/running-screen';

export default restrictToRoles(RunningScreen, ['dispatcher']);
