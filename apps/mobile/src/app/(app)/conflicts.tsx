import { restrictToRoles } from '@/core/navigation/role-guard';
import { ConflictsScreen } from '@/features/conflicts/presentation/screens/conflicts-screen';

export default restrictToRoles(ConflictsScreen, ['dispatcher']);
