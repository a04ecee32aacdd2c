import { restrictToRoles } from '@/core/navigation/role-guard';
import { OrderDocumentScreen } from '@/features/orders/presentation/screens/order-document-screen';

export default restrictToRoles(OrderDocumentScreen, [
  'dispatcher',
  'unit',
  'driver',
]);
