import type { WorkSite } from '@railhead/contracts';
import { getWorkSitePhase, type WorkSitePhase } from '@railhead/domain';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { PropsWithChildren, ReactNode } from 'react';

import {
  AppText,
  Card,
  Column,
  Notice,
  Row,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { spacing, type Tone } from '@/core/theme/theme';
import { useTimedValue } from '@/core/time/use-now-ms';
import { formatPeriod } from '@/features/construction-plans/presentation/format-period';

const PHASE_TONES: Record<WorkSitePhase, Tone> = {
  scheduled: 'neutral',
  awaiting_check_in: 'warning',
  checked_in: 'warning',
  overrun: 'danger',
  ended: 'primary',
};

function formatHeadcount(
  { headcount: count, checkedInAt }: WorkSite,
  timeZone: string
): string {
  if (checkedInAt === null) return formatMessage('workSite.planned', { count });
  return formatMessage('workSite.checkedIn', {
    count,
    time: formatTime(checkedInAt, timeZone, 'time'),
  });
}

/** `children` are the actions at the bottom of the card. */
export function WorkSiteCard({
  workSite,
  children,
}: PropsWithChildren<{ readonly workSite: WorkSite }>): ReactNode {
  const { timeZone } = useLine();
  const phase = useTimedValue((nowMs) => getWorkSitePhase(workSite, nowMs));
  const authorisedCodes = useLiveLine(({ trains }) =>
    trains
      .filter(({ id }) => workSite.authorisedTrainIds.includes(id))
      .map(({ code }) => code)
  );
  const isOpen = phase !== 'ended';

  return (
    <Card style={{ gap: spacing.md }}>
      <Row wrap>
        <StatusPill
          hasDot
          label={formatMessage(`workSite.phase.${phase}`)}
          tone={PHASE_TONES[phase]}
        />
        <AppText variant="detail" tone="neutral">
          {workSite.unitName}
        </AppText>
      </Row>
      <Column gap="xxs">
        <AppText variant="strong">{formatOccupancy(workSite)}</AppText>
        <AppText>{formatPeriod(workSite, timeZone)}</AppText>
        <AppText tone="neutral">{formatHeadcount(workSite, timeZone)}</AppText>
      </Column>
      {phase === 'overrun' && (
        <Notice tone="danger" message={formatMessage('workSite.overrun')} />
      )}
      {isOpen && workSite.cancelledAt !== null && (
        <Notice
          tone="danger"
          message={formatMessage(
            phase === 'scheduled'
              ? 'workSite.cancelled.scheduled'
              : 'workSite.cancelled.active'
          )}
        />
      )}
      {isOpen && authorisedCodes.length > 0 && (
        <Notice
          tone="warning"
          icon={TrainFront}
          message={formatMessage('workSite.authorised', {
            trains: joinDetails(...authorisedCodes),
          })}
        />
      )}
      {children}
    </Card>
  );
}
