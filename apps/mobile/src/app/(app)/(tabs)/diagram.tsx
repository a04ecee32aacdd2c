import { restrictToRoles } from '@/core/navigation/role-guard';
import { DiagramScreen } from '@/features/diagram/presentation/screens/diagram-screen';

export default restrictToRoles(DiagramScreen, [
  'dispatcher',
  'inspector',
  'driver',
]);
