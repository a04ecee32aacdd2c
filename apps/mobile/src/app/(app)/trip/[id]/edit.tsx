import { restrictToRoles } from '@/core/navigation/role-guard';
import { EditTripScreen } from '@/features/running-plans/presentation/screens/trip-editor-screen';

export default restrictToRoles(EditTripScreen, ['dispatcher']);
