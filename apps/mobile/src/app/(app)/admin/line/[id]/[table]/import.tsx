import { createTableRoute } from '@/features/admin/presentation/admin-routes';
import { ImportScreen } from '@/features/admin/presentation/screens/import-screen';

export default createTableRoute(ImportScreen);
