import type { ReactNode } from 'react';

import { formatMessage } from '../i18n/format-message';
import { useConnection } from '../live-line/use-live-line';
import { StatusPill } from './status-pill';

const CONNECTION_TONES = {
  live: 'primary',
  connecting: 'neutral',
  offline: 'warning',
} as const;

export function ConnectionPill(): ReactNode {
  const connection = useConnection();
  return (
    <StatusPill
      hasDot
      label={formatMessage(`connection.${connection}`)}
      tone={CONNECTION_TONES[connection]}
    />
  );
}
