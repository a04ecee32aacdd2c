import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { restrictToRoles } from '@/core/navigation/role-guard';
import { HazardDetailScreen } from '@/features/hazards/presentation/screens/hazard-detail-screen';

function HazardRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HazardDetailScreen key={id} hazardId={id} />;
}

export default restrictToRoles(HazardRoute, ['dispatcher', 'inspector']);
