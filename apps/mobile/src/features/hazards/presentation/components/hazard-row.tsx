import type { CreateHazard, Hazard, HazardRisk } from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppText, ListRow, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import type { OutboxItem } from '@/core/outbox/outbox-item';
import { OutboxStatusPill } from '@/core/outbox/outbox-status-pill';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import type { Tone } from '@/core/theme/theme';
import { useTimeFormatter } from '@/core/time/use-line-time';

import { getHazardState, type HazardState } from '../../domain/hazard-state';
import { PHOTO_ITEM_KIND, readQueuedHazard } from '../../domain/report-hazard';

export const RISK_TONES: Record<HazardRisk, Tone | undefined> = {
  low: undefined,
  medium: 'warning',
  high: 'danger',
};

const STATE_TONES: Record<HazardState, Tone> = {
  open: 'warning',
  unconfirmed: 'danger',
  zoned: 'danger',
  closed: 'neutral',
};

interface RowActionProps {
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

interface ReportRowProps extends RowActionProps {
  readonly report: Omit<CreateHazard, 'callerName'>;
  readonly tone: Tone | undefined;
  readonly status: ReactNode;
}

export function HazardStatePill({
  hazard,
}: {
  readonly hazard: Hazard;
}): ReactNode {
  const state = getHazardState(hazard);
  return (
    <StatusPill
      label={formatMessage(`hazard.state.${state}`)}
      tone={STATE_TONES[state]}
      hasDot={state === 'unconfirmed'}
    />
  );
}

function ReportRow({ report, ...rowProps }: ReportRowProps): ReactNode {
  const formatLineTime = useTimeFormatter();
  const unsentPhotos = useOutboxItems(PHOTO_ITEM_KIND).filter(
    (item) => item.recordId === report.id
  );
  return (
    <ListRow
      {...rowProps}
      icon={TriangleAlert}
      title={formatChainage(report.km)}
    >
      <AppText variant="detail" numberOfLines={2}>
        {report.description}
      </AppText>
      <AppText variant="caption" tone="neutral">
        {joinDetails(
          formatMessage(`hazard.risk.phrase.${report.risk}`),
          formatMessage(`track.phrase.${report.track}`),
          report.createdAt && formatLineTime(report.createdAt, 'dateTime')
        )}
      </AppText>
      {unsentPhotos.length > 0 && (
        <AppText variant="captionStrong" tone="warning">
          {formatMessage('hazard.photos.unsent', {
            count: unsentPhotos.length,
          })}
        </AppText>
      )}
    </ListRow>
  );
}

export function HazardRow({
  hazard,
  ...actionProps
}: RowActionProps & { readonly hazard: Hazard }): ReactNode {
  return (
    <ReportRow
      {...actionProps}
      report={hazard}
      tone={hazard.status === 'closed' ? 'neutral' : RISK_TONES[hazard.risk]}
      status={<HazardStatePill hazard={hazard} />}
    />
  );
}

export function QueuedHazardRows({
  items,
}: {
  readonly items: readonly OutboxItem[];
}): ReactNode {
  return items.map((item) => {
    const report = readQueuedHazard(item);
    return (
      <Fragment key={item.id}>
        <ReportRow
          report={report}
          tone={RISK_TONES[report.risk]}
          status={<OutboxStatusPill status={item.status} />}
          onPress={() => router.push('/unsent')}
        />
        <Divider />
      </Fragment>
    );
  });
}
