import { createRecordRoute } from '@/features/admin/presentation/admin-routes';
import { EditUserScreen } from '@/features/admin/presentation/screens/user-form-screen';

export default createRecordRoute(EditUserScreen);
