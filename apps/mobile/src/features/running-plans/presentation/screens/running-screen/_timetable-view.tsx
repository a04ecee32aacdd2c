import type { Direction } from '@railhead/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, Column, FilterChips } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { PrintButton } from '@/core/printing/print-button';
import { useCsvExport } from '@/core/printing/use-csv-export';
import { spacing } from '@/core/theme/theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

import { createTimetables } from '../../../domain/timetable';
import { createTimetablePrintout } from '../../printing/timetable-printout';
import {
  type PlannedTrip,
  useRunningPlanRepository,
  useZoneOccupancies,
} from '../../running-plan-queries';
import { TimetableTable } from './_timetable-table';
import { ViewFrame } from './_view-frame';

interface TimetableViewProps {
  readonly date: string;
  readonly trips: readonly PlannedTrip[];
}

export function TimetableView({ date, trips }: TimetableViewProps): ReactNode {
  const line = useLine();
  const { isLandscape } = useBreakpoint();
  const zones = useZoneOccupancies();
  const repository = useRunningPlanRepository();
  const [direction, setDirection] = useState<Direction>('up');
  const { exportCsv, isExporting } = useCsvExport(`timetable-${date}.csv`, () =>
    repository.exportTimetable(date)
  );
  const timetables = createTimetables({ date, trips, zones });
  const timetable =
    timetables.find((candidate) => candidate.direction === direction) ??
    timetables[0];

  const directionChips = timetables.length > 1 && (
    <FilterChips
      label={formatMessage('timetable.direction')}
      options={timetables.map((option) => ({
        value: option.direction,
        label: joinDetails(
          formatMessage(`direction.${option.direction}`),
          formatMessage('trip.count', { count: option.trips.length })
        ),
      }))}
      value={direction}
      onChange={setDirection}
    />
  );

  return (
    <ViewFrame
      actions={
        <>
          {isLandscape && directionChips}
          <AppButton
            variant="secondary"
            label={formatMessage('running.exportCsv')}
            isLoading={isExporting}
            onPress={exportCsv}
          />
          <PrintButton
            createDocument={(nowMs) =>
              createTimetablePrintout({ line, date, nowMs }, timetables)
            }
          />
        </>
      }
    >
      <Column fill gap="sm" style={styles.content}>
        {!isLandscape && directionChips}
        {timetable && (
          <TimetableTable key={timetable.direction} timetable={timetable} />
        )}
      </Column>
    </ViewFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
