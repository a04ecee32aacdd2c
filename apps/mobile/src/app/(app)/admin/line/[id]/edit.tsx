import { createRecordRoute } from '@/features/admin/presentation/admin-routes';
import { EditLineScreen } from '@/features/admin/presentation/screens/line-form-screen';

export default createRecordRoute(EditLineScreen);
