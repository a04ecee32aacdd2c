import { createTableRoute } from '@/features/admin/presentation/admin-routes';
import { RowFormScreen } from '@/features/admin/presentation/screens/row-form-screen';

export default createTableRoute(RowFormScreen);
