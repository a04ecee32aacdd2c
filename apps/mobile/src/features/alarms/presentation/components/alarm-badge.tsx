import type { ReactNode } from 'react';

import { CountBadge } from '@/core/components';
import { useLiveLine } from '@/core/live-line/use-live-line';

export function AlarmBadge(): ReactNode {
  const alarmCount = useLiveLine(({ alarms }) => alarms.length);
  return <CountBadge count={alarmCount} tone="danger" />;
}
