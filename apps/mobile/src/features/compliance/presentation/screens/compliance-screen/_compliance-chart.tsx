import type { Compliance, StopResult } from '@railhead/contracts';
import {
  isDeviation,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type TrajectoryPoint,
} from '@railhead/domain';
import type { ReactNode } from 'react';

import { centerWindow, clampWindow } from '@/core/chart/axis-window';
import { formatMessage } from '@/core/i18n/format-message';
import { formatSignedNumber } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { useNowMs } from '@/core/time/use-now-ms';
import { usePlanOccupancies } from '@/features/conflicts/presentation/conflict-queries';
import type { ChartMarker } from '@/features/running-plans/presentation/chart/chart-content';
import { fitViewport } from '@/features/running-plans/presentation/chart/chart-viewport';
import { SpaceTimeChart } from '@/features/running-plans/presentation/chart/space-time-chart';
import {
  type PlannedTrip,
  useZoneOccupancies,
} from '@/features/running-plans/presentation/running-plan-queries';

/** Beyond this, a deviation of five minutes is too narrow to see on a phone. */
const MAX_INITIAL_SPAN_MS = 3 * MS_PER_HOUR;

function toDeviationMarker({
  km,
  stationName,
  minutes,
  plannedAt,
  actualAt,
}: StopResult): ChartMarker {
  return {
    km,
    timeMs: Date.parse(actualAt ?? plannedAt),
    tone: 'warning',
    description: stationName,
    label:
      minutes === null
        ? formatMessage('compliance.status.missed')
        : formatMessage('compliance.marker', {
            minutes: formatSignedNumber(minutes),
          }),
  };
}

function listResultPoints({
  km,
  plannedAt,
  actualAt,
}: StopResult): TrajectoryPoint[] {
  return [plannedAt, actualAt ?? plannedAt].map((instant) => ({
    km,
    timeMs: Date.parse(instant),
  }));
}

interface ComplianceChartProps {
  readonly compliance: Compliance;
  readonly trips: readonly PlannedTrip[];
  /** The stops that the chart opens on. */
  readonly results: readonly StopResult[];
}

export function ComplianceChart({
  compliance,
  trips,
  results,
}: ComplianceChartProps): ReactNode {
  const line = useLine();
  const nowMs = useNowMs(MS_PER_MINUTE);
  const zones = useZoneOccupancies();
  const { date } = compliance;
  const { data: planOccupancies = [] } = usePlanOccupancies(date);
  const points =
    results.length > 0
      ? results.flatMap(listResultPoints)
      : compliance.trajectory;
  if (points.length === 0) return null;

  const { time, chainage } = fitViewport(points);
  const firstDeviation = results.find(({ status }) => isDeviation(status));
  const centerMs = firstDeviation
    ? Date.parse(firstDeviation.plannedAt)
    : nowMs;
  return (
    <SpaceTimeChart
      layout="inline"
      label={formatMessage('compliance.chartLabel', {
        train: compliance.trainCode,
      })}
      content={{
        line,
        date,
        nowMs,
        trips,
        zones,
        planOccupancies,
        showsTrainCodes: false,
        trajectories: [compliance],
        markers: compliance.deviations.map(toDeviationMarker),
      }}
      initialViewport={{
        chainage,
        time: clampWindow(centerWindow(centerMs, MAX_INITIAL_SPAN_MS), {
          bounds: time,
          minSpan: 0,
        }),
      }}
    />
  );
}
