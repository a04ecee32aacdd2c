import type { ReactNode } from 'react';

import { StatusPill } from '../components/status-pill';
import { formatMessage } from '../i18n/format-message';
import type { OutboxItem } from './outbox-item';

export function OutboxStatusPill({
  status,
}: Pick<OutboxItem, 'status'>): ReactNode {
  return (
    <StatusPill
      label={formatMessage(`outbox.status.${status}`)}
      tone={status === 'rejected' ? 'danger' : 'warning'}
    />
  );
}
