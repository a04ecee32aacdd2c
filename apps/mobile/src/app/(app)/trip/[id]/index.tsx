import { restrictToRoles } from '@/core/navigation/role-guard';
import { TripScreen } from '@/features/running-plans/presentation/screens/trip-screen';

export default restrictToRoles(TripScreen, ['dispatcher']);
