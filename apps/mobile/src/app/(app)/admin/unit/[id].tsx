import { createRecordRoute } from '@/features/admin/presentation/admin-routes';
import { EditUnitScreen } from '@/features/admin/presentation/screens/unit-form-screen';

export default createRecordRoute(EditUnitScreen);
