import { createRecordRoute } from '@/features/admin/presentation/admin-routes';
import { EditTrainScreen } from '@/features/admin/presentation/screens/train-form-screen';

export default createRecordRoute(EditTrainScreen);
