import { restrictToRoles } from '@/core/navigation/role-guard';
import { NewTripScreen } from '@/features/running-plans/presentation/screens/trip-editor-screen';

export default restrictToRoles(NewTripScreen, ['dispatcher']);
