import { restrictToRoles } from '@/core/navigation/role-guard';
import { TodayScreen } from '@/features/work-sites/presentation/screens/today-screen';

export default restrictToRoles(TodayScreen, ['unit']);
