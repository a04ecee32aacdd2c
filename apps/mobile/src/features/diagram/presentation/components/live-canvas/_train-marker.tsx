import type { Train } from '@railhead/contracts';
import { createRange, extendByWagons, formatChainage } from '@railhead/domain';
import type { ReactNode } from 'react';

import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';

import { describeLastKnown, describeMotion } from '../../describe-train';
import { useTrackedTrain } from '../../use-tracked-train';
import { isRangeRendered, useDiagramScale } from '../canvas/diagram-scale';
import { OccupancyBand } from '../canvas/occupancy-band';
import { TrainIcon } from '../canvas/train-icon';
import { Callout } from './_callout';

interface TrainMarkerProps {
  readonly train: Train;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

/** Subscribes to its own train, so a position update renders no other marker. */
export function TrainMarker({
  train,
  isSelected,
  onPress,
}: TrainMarkerProps): ReactNode {
  const line = useLine();
  const scale = useDiagramScale();
  const tracked = useTrackedTrain(train.id);
  if (!tracked) return null;

  const { position } = tracked;
  const isLive = tracked.status.kind === 'live';
  const range = extendByWagons(createRange(position.km), train);
  if (!isRangeRendered(scale, range)) return null;

  return (
    <>
      <Callout
        id={train.id}
        km={position.km}
        track={train.track}
        tone={isLive ? 'live' : 'neutral'}
        title={joinDetails(train.code, formatChainage(position.km))}
        detail={
          isLive ? describeMotion(position) : describeLastKnown(position, line)
        }
        isSelected={isSelected}
        onPress={onPress}
      />
      {train.lengthM > 0 && (
        <OccupancyBand
          kind="wagons"
          occupancy={{ ...range, track: train.track }}
        />
      )}
      <TrainIcon
        km={position.km}
        track={train.track}
        isLive={isLive}
        onPress={onPress}
      />
    </>
  );
}
