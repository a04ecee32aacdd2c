import type { PlanHistoryEntry } from '@railhead/contracts';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Section, StatusTimeline, type TimelineStep } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useTimeFormatter } from '@/core/time/use-line-time';

const STEP_STYLES: Record<
  PlanHistoryEntry['action'],
  Pick<TimelineStep, 'icon' | 'tone'>
> = {
  drafted: { icon: Pencil, tone: 'neutral' },
  edited: { icon: Pencil, tone: 'neutral' },
  submitted: { icon: ArrowUp, tone: 'neutral' },
  approved: { icon: Check, tone: 'primary' },
  rejected: { icon: X, tone: 'danger' },
  cancelled: { icon: X, tone: 'neutral' },
  cancellation_acknowledged: { icon: Check, tone: 'primary' },
  checked_in: { icon: Users, tone: 'warning' },
  headcount_changed: { icon: Users, tone: 'warning' },
  cleared: { icon: Check, tone: 'primary' },
};

export function PlanHistory({
  entries,
}: {
  readonly entries: readonly PlanHistoryEntry[];
}): ReactNode {
  const formatLineTime = useTimeFormatter();
  const steps = entries.map(
    ({ action, occurredAt, actorName, headcount, reason }) => ({
      ...STEP_STYLES[action],
      label: formatMessage(`plan.history.${action}`),
      detail: joinDetails(
        formatLineTime(occurredAt, 'dateTime'),
        actorName,
        headcount !== null &&
          formatMessage('quantity.people', { count: headcount }),
        reason
      ),
    })
  );
  return (
    <Section title={formatMessage('plan.history')}>
      <StatusTimeline steps={steps} />
    </Section>
  );
}
