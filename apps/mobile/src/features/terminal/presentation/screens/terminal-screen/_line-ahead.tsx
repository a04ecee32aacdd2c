import type { Train } from '@railhead/contracts';
import {
  type ChainageRange,
  getLineRange,
  isWorkSiteActive,
  type TrainPosition,
} from '@railhead/domain';
import type { ReactNode } from 'react';

import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useNowMs } from '@/core/time/use-now-ms';
import { LineStrip } from '@/features/diagram/presentation/components/line-strip';

import { useOwnPosition } from './_use-gps-state';

const STRIP_LENGTH_KM = 3.5;
/** Leaves more than the 2 km warning distance ahead of the train. */
const BEHIND_KM = 1;

function getShownRange({ km, direction }: TrainPosition): ChainageRange {
  const downSideKm = {
    up: BEHIND_KM,
    down: STRIP_LENGTH_KM - BEHIND_KM,
    unknown: STRIP_LENGTH_KM / 2,
  }[direction ?? 'unknown'];
  return { fromKm: km - downSideKm, toKm: km - downSideKm + STRIP_LENGTH_KM };
}

export function LineAhead({ train }: { readonly train: Train }): ReactNode {
  const nowMs = useNowMs();
  const { position, isCurrent } = useOwnPosition();
  const { line, zones, workSites } = useLiveLine(
    ({ line, zones, workSites }) => ({ line, zones, workSites })
  );
  return (
    <LineStrip
      label={formatMessage('terminal.strip')}
      line={line}
      range={position ? getShownRange(position) : getLineRange(line)}
      zones={zones}
      workSites={workSites.filter((workSite) =>
        isWorkSiteActive(workSite, nowMs)
      )}
      train={
        position
          ? { km: position.km, track: train.track, isLive: isCurrent }
          : undefined
      }
    />
  );
}
