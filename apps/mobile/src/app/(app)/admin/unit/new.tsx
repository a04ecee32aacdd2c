import { restrictToRoles } from '@/core/navigation/role-guard';
import { UnitFormScreen } from '@/features/admin/presentation/screens/unit-form-screen';

export default restrictToRoles(UnitFormScreen, ['admin']);
