import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  Column,
  DateStepper,
  EmptyState,
  QueryView,
  Screen,
  SegmentedControl,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useDateParam } from '@/core/navigation/use-date-param';
import { sizes, spacing } from '@/core/theme/theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

import { useTrips } from '../../running-plan-queries';
import { DiagramView } from './_diagram-view';
import { TimetableView } from './_timetable-view';
import { NewTripButton, TripsView } from './_trips-view';
import { ViewFrame } from './_view-frame';

const viewSchema = z.enum(['trips', 'diagram', 'timetable']);

function NoTrips({ date }: { readonly date: string }): ReactNode {
  return (
    <ViewFrame actions={<NewTripButton date={date} />}>
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon={ChartLine}
          title={formatMessage('running.emptyTitle')}
          message={formatMessage('running.emptyMessage')}
        />
      </ScrollView>
    </ViewFrame>
  );
}

/** The route's parameters select the `date`, the `view`, and the `tripId` that the diagram opens on. */
export function RunningScreen(): ReactNode {
  const { isLandscape } = useBreakpoint();
  const params = useLocalSearchParams<{ view?: string; tripId?: string }>();
  const view = viewSchema.catch('trips').parse(params.view);
  const [date, setDate] = useDateParam();
  const query = useTrips({ date });

  return (
    <Screen layout="full" title={formatMessage('running.title')}>
      <Column style={[styles.controls, isLandscape && styles.controlRow]}>
        <Column style={isLandscape && styles.rowControl}>
          <DateStepper date={date} onChange={setDate} />
        </Column>
        <Column style={isLandscape && styles.rowControl}>
          <SegmentedControl
            label={formatMessage('running.view')}
            options={viewSchema.options.map((value) => ({
              value,
              label: formatMessage(`running.view.${value}`),
            }))}
            value={view}
            onChange={(newView) => router.setParams({ view: newView })}
          />
        </Column>
      </Column>
      <QueryView query={query}>
        {(trips) => {
          // The diagram also shows the trains that ran without a plan.
          if (view === 'diagram') {
            const focusedTrip = trips.find(
              ({ plan }) => plan.id === params.tripId
            );
            return (
              <DiagramView
                key={date}
                date={date}
                trips={trips}
                focusedTrip={focusedTrip}
              />
            );
          }
          if (trips.length === 0) return <NoTrips date={date} />;
          if (view === 'timetable')
            return <TimetableView key={date} date={date} trips={trips} />;
          return (
            <TripsView
              key={date}
              date={date}
              trips={trips}
              onRefresh={query.refetch}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  controlRow: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  rowControl: { flex: 1, maxWidth: sizes.sidePanelWidth },
  emptyContent: { flexGrow: 1 },
});
