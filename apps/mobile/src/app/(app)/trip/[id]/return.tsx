import { restrictToRoles } from '@/core/navigation/role-guard';
import { ReturnTripScreen } from '@/features/running-plans/presentation/screens/trip-editor-screen';

export default restrictToRoles(ReturnTripScreen, ['dispatcher']);
