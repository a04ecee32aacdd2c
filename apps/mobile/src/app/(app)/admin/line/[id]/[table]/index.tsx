import { createTableRoute } from '@/features/admin/presentation/admin-routes';
import { TableScreen } from '@/features/admin/presentation/screens/table-screen';

export default createTableRoute(TableScreen);
