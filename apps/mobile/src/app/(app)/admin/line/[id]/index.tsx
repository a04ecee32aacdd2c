import { createRecordRoute } from '@/features/admin/presentation/admin-routes';
import { LineScreen } from '@/features/admin/presentation/screens/line-screen';

export default createRecordRoute(LineScreen);
