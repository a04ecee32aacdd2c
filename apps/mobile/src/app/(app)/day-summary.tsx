import { restrictToRoles } from '@/core/navigation/role-guard';
import { DaySummaryScreen } from '@/features/compliance/presentation/screens/day-summary-screen';

export default restrictToRoles(DaySummaryScreen, ['dispatcher']);
