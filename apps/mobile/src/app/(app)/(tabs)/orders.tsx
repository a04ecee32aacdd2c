import { restrictToRoles } from '@/core/navigation/role-guard';
import { OrdersScreen } from '@/features/orders/presentation/screens/orders-screen';

export default restrictToRoles(OrdersScreen, ['dispatcher', 'unit', 'driver']);
