import { restrictToRoles } from '@/core/navigation/role-guard';
import { OrderComposeScreen } from '@/features/orders/presentation/screens/order-compose-screen';

export default restrictToRoles(OrderComposeScreen, ['dispatcher']);
