import type { UnwarnedTrain } from '@railhead/contracts';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import {
  AppText,
  Column,
  ListRow,
  LoadingState,
  Notice,
  Section,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatDistance } from '@/core/i18n/format-quantity';
import { useApiQuery } from '@/core/queries/use-api-query';

import { useHazardRepository } from '../../hazard-repository-context';

/** Polled, because distances change constantly and all terminals reply at once. */
const POLL_INTERVAL_MS = 2000;

function describeDistance(distanceM: number | null): string {
  if (distanceM === null) return formatMessage('hazard.unwarned.noPosition');
  if (distanceM === 0) return formatMessage('hazard.unwarned.inside');
  return formatMessage('hazard.unwarned.distance', {
    distance: formatDistance(distanceM),
  });
}

function UnwarnedTrainRow({
  trainId,
  code,
  driverName,
  distanceM,
}: UnwarnedTrain): ReactNode {
  const tone = distanceM === null ? 'warning' : 'danger';
  return (
    <ListRow
      icon={TrainFront}
      tone={tone}
      title={code}
      subtitle={driverName ?? formatMessage('hazard.unwarned.noDriver')}
      status={<StatusPill label={describeDistance(distanceM)} tone={tone} />}
      onPress={() => router.navigate(`/diagram?trainId=${trainId}`)}
    />
  );
}

export function UnwarnedTrains({
  hazardId,
}: {
  readonly hazardId: string;
}): ReactNode {
  const repository = useHazardRepository();
  const { data: trains, isError } = useApiQuery({
    queryKey: ['unwarned-trains', hazardId],
    loadData: () => repository.listUnwarnedTrains(hazardId),
    refreshOn: ['zone:changed'],
    refetchInterval: POLL_INTERVAL_MS,
  });

  const errorNotice = isError && (
    <Notice tone="warning" message={formatMessage('hazard.unwarned.unknown')} />
  );
  if (!trains) return errorNotice || <LoadingState />;
  if (trains.length === 0) {
    return (
      errorNotice || (
        <Notice
          tone="primary"
          icon={CircleCheck}
          message={formatMessage('hazard.unwarned.none')}
        />
      )
    );
  }
  return (
    <Section title={formatMessage('hazard.unwarned.title')}>
      {errorNotice}
      <Column>
        <AppText variant="detail" tone="neutral">
          {formatMessage('hazard.unwarned.message')}
        </AppText>
        {trains.map((train) => (
          <UnwarnedTrainRow key={train.trainId} {...train} />
        ))}
      </Column>
    </Section>
  );
}
