import { restrictToRoles } from '@/core/navigation/role-guard';
import { OrderScreen } from '@/features/orders/presentation/screens/order-screen';

export default restrictToRoles(OrderScreen, ['dispatcher', 'unit', 'driver']);
