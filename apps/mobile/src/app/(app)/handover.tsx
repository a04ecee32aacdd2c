import { restrictToRoles } from '@/core/navigation/role-guard';
import { HandoverScreen } from '@/features/handover/presentation/screens/handover-screen';

export default restrictToRoles(HandoverScreen, ['dispatcher']);
