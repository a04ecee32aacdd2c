import type { TrainTrajectory } from '@railhead/contracts';
import {
  getDayWindow,
  MS_PER_SECOND,
  type TrainPosition,
} from '@railhead/domain';
import { useEffect, useMemo, useState } from 'react';

import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';

import { extendTrajectories } from '../domain/extend-trajectories';

const SAMPLE_INTERVAL_MS = 5 * MS_PER_SECOND;
/** Ten minutes, which is longer than the time between two reloads. */
const MAX_SAMPLE_COUNT = 120;

/** `recorded`, extended by the live positions of `date` that have arrived since. */
export function useLiveTrajectories(
  date: string,
  recorded: readonly TrainTrajectory[] | undefined
): readonly TrainTrajectory[] {
  const { clock, lineSynchronizer } = useUserDependencies();
  const { tunnels, timeZone } = useLine();
  const trains = useLiveLine((liveLine) => liveLine.trains);
  const [samples, setSamples] = useState<readonly TrainPosition[][]>([]);

  useEffect(() => {
    const { startMs, endMs } = getDayWindow(date, timeZone);
    return clock.scheduleInterval(() => {
      const { liveLine } = lineSynchronizer.store.getState();
      const sample = Object.values(liveLine?.positions ?? {})
        .flatMap((position) => position ?? [])
        .filter(
          ({ lastKnownAt }) =>
            startMs <= Date.parse(lastKnownAt) &&
            Date.parse(lastKnownAt) < endMs
        );
      if (sample.length === 0) return;
      setSamples((previous) => [...previous, sample].slice(-MAX_SAMPLE_COUNT));
    }, SAMPLE_INTERVAL_MS);
  }, [clock, lineSynchronizer, date, timeZone]);

  return useMemo(
    () =>
      extendTrajectories(recorded ?? [], {
        positions: samples.flat(),
        trains,
        tunnels,
      }),
    [recorded, samples, trains, tunnels]
  );
}
