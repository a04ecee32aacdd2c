import { restrictToRoles } from '@/core/navigation/role-guard';
import { TrainFormScreen } from '@/features/admin/presentation/screens/train-form-screen';

export default restrictToRoles(TrainFormScreen, ['admin']);
