import { restrictToRoles } from '@/core/navigation/role-guard';
import { ComplianceScreen } from '@/features/compliance/presentation/screens/compliance-screen';

export default restrictToRoles(ComplianceScreen, [
  'dispatcher',
  'inspector',
  'driver',
]);
