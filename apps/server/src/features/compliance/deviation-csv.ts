import type { TrainSummary } from '@railhead/contracts';
import { formatChainage, formatInTimeZone } from '@railhead/domain';
import { capitalize } from 'es-toolkit';

import type { CsvRow } from '../../core/http/csv.ts';

const HEADER_ROW = [
  'Train',
  'Station',
  'Chainage',
  'Event',
  'Planned',
  'Actual',
  'Minutes',
  'Result',
  'Estimated',
];

const EVENT_NAMES = { arr: 'Arrival', dep: 'Departure' } as const;

/** One row for each deviation of each train. */
export function createDeviationRows(
  summaries: readonly TrainSummary[],
  timeZone: string
): CsvRow[] {
  const formatInstant = (instant: string | null): string | null =>
    instant && formatInTimeZone(instant, timeZone, 'yyyy-MM-dd HH:mm:ss');
  const deviationRows = summaries.flatMap(({ trainCode, deviations }) =>
    deviations.map((deviation) => [
      trainCode,
      deviation.stationName,
      formatChainage(deviation.km),
      EVENT_NAMES[deviation.field],
      formatInstant(deviation.plannedAt),
      formatInstant(deviation.actualAt),
      deviation.minutes,
      capitalize(deviation.status),
      deviation.estimated ? 'Yes' : 'No',
    ])
  );
  return [HEADER_ROW, ...deviationRows];
}
