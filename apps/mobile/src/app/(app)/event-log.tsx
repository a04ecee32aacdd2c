import { restrictToRoles } from '@/core/navigation/role-guard';
import { EventLogScreen } from '@/features/event-log/presentation/screens/event-log-screen';

export default restrictToRoles(EventLogScreen, ['dispatcher']);
