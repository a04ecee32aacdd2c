import { restrictToRoles } from '@/core/navigation/role-guard';
import { TerminalScreen } from '@/features/terminal/presentation/screens/terminal-screen';

export default restrictToRoles(TerminalScreen, ['driver']);
