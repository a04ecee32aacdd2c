import type { StopStatus } from '@railhead/domain';
import type { ReactNode } from 'react';

import { StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import type { Tone } from '@/core/theme/theme';

const STATUS_TONES: Record<StopStatus, Tone> = {
  on_time: 'primary',
  early: 'warning',
  late: 'warning',
  missed: 'warning',
  pending: 'neutral',
};

interface StopStatusPillProps {
  readonly status: StopStatus;
  readonly minutes: number | null;
}

export function StopStatusPill({
  status,
  minutes,
}: StopStatusPillProps): ReactNode {
  return (
    <StatusPill
      tone={STATUS_TONES[status]}
      label={formatMessage(`compliance.status.${status}`, {
        minutes: Math.abs(minutes ?? 0),
      })}
    />
  );
}
