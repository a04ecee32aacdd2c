import type { Hazard } from '@railhead/contracts';
import { MS_PER_MINUTE } from '@railhead/domain';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Shield from 'lucide-react-native/icons/shield';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Section, StatusTimeline, type TimelineStep } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useTimeFormatter } from '@/core/time/use-line-time';

/** A step without `occurredAt` has not happened, and is not shown. */
interface HistoryStep extends TimelineStep {
  readonly occurredAt: string | null | undefined;
}

function describeReporter({
  source,
  reporterName,
  callerName,
}: Hazard): string {
  if (source === 'inspector') return reporterName;
  return joinDetails(
    callerName,
    formatMessage('hazard.history.radio', { name: reporterName })
  );
}

function listHistorySteps(hazard: Hazard): HistoryStep[] {
  const { zone, createdAt, receivedAt, risk, reportedRisk } = hazard;
  const wasDelayed =
    Date.parse(receivedAt) - Date.parse(createdAt) >= MS_PER_MINUTE;
  return [
    {
      occurredAt: createdAt,
      label: formatMessage('hazard.history.reported'),
      detail: describeReporter(hazard),
      icon: TriangleAlert,
      tone: 'neutral',
    },
    {
      occurredAt: wasDelayed ? receivedAt : null,
      label: formatMessage('hazard.history.received'),
      icon: Inbox,
      tone: 'neutral',
    },
    {
      occurredAt: zone?.createdAt,
      label: formatMessage('hazard.history.zoneCreated'),
      detail:
        risk === reportedRisk
          ? undefined
          : formatMessage('hazard.history.raised', { risk: reportedRisk }),
      icon: Shield,
      tone: 'danger',
    },
    {
      occurredAt: zone?.confirmedAt,
      label: formatMessage('hazard.history.zoneConfirmed'),
      icon: Check,
      tone: 'primary',
    },
    {
      occurredAt: hazard.closedAt,
      label: formatMessage(
        zone ? 'hazard.history.lifted' : 'hazard.history.closed'
      ),
      detail: joinDetails(hazard.closedByName, hazard.closeNote),
      icon: Check,
      tone: 'primary',
    },
  ];
}

export function HazardHistory({
  hazard,
}: {
  readonly hazard: Hazard;
}): ReactNode {
  const formatLineTime = useTimeFormatter();
  const steps = listHistorySteps(hazard).flatMap(({ occurredAt, ...step }) =>
    occurredAt ? { ...step, time: formatLineTime(occurredAt, 'dateTime') } : []
  );
  return (
    <Section title={formatMessage('hazard.history.title')}>
      <StatusTimeline steps={steps} />
    </Section>
  );
}
