import { restrictToRoles } from '@/core/navigation/role-guard';
import { AlarmHistoryScreen } from '@/features/alarms/presentation/screens/alarm-history-screen';

export default restrictToRoles(AlarmHistoryScreen, ['dispatcher']);
