import { formatChainage } from '@railhead/domain';
import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Card, Column, Notice, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import {
  formatGradient,
  formatSpeed,
  joinDetails,
} from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { spacing } from '@/core/theme/theme';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { TripProgress } from '@/features/running-plans/presentation/components/trip-progress';

import { describeLastKnown, describeStatus } from '../../describe-train';
import {
  type TrackedTrain,
  useRejectionReason,
  useTrackedTrain,
} from '../../use-tracked-train';

const MIN_TILE_WIDTH_PX = 140;

function ValueTile({
  label,
  value,
}: {
  readonly label: string;
  readonly value: string | null;
}): ReactNode {
  const flexBasis = MIN_TILE_WIDTH_PX * useWindowDimensions().fontScale;
  return (
    <Card accessible style={[styles.tile, { flexBasis }]}>
      <AppText variant="detail" tone="neutral" numberOfLines={2}>
        {label}
      </AppText>
      <AppText variant="title">
        {value ?? formatMessage('train.unknownValue')}
      </AppText>
    </Card>
  );
}

function ValueTiles({
  tracked,
}: {
  readonly tracked: TrackedTrain;
}): ReactNode {
  const line = useLine();
  const formatLineTime = useTimeFormatter();
  const { km, speedKmh, direction, gradient, lastKnownAt } = tracked.position;
  const statusText = describeStatus(tracked, line);

  if (tracked.status.kind !== 'live') {
    const label = joinDetails(
      statusText,
      describeLastKnown(tracked.position, line),
      formatLineTime(lastKnownAt, 'date')
    );
    return <ValueTile label={label} value={formatChainage(km)} />;
  }
  return (
    <>
      <ValueTile
        label={formatMessage('train.chainage')}
        value={formatChainage(km)}
      />
      <ValueTile
        label={formatMessage('train.speed')}
        value={speedKmh === null ? null : formatSpeed(speedKmh)}
      />
      <ValueTile
        label={upperFirst(statusText ?? formatMessage('train.direction'))}
        value={direction && formatMessage(`direction.${direction}`)}
      />
      <ValueTile
        label={formatMessage('train.gradient')}
        value={gradient === null ? null : formatGradient(gradient)}
      />
    </>
  );
}

export function LiveValues({
  trainId,
}: {
  readonly trainId: string;
}): ReactNode {
  const tracked = useTrackedTrain(trainId);
  const rejectionReason = useRejectionReason(trainId);
  const fault =
    rejectionReason ?? (tracked?.status.kind === 'stale' && 'noSignal');
  return (
    <Column gap="sm">
      {fault && (
        <Notice
          tone="warning"
          message={formatMessage(`train.remedy.${fault}`)}
        />
      )}
      {tracked ? (
        <Row wrap style={styles.tiles}>
          <ValueTiles tracked={tracked} />
        </Row>
      ) : (
        <Notice tone="neutral" message={formatMessage('train.noPosition')} />
      )}
      <TripProgress
        trainId={trainId}
        position={tracked?.status.kind === 'live' ? tracked.position : null}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 0,
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
