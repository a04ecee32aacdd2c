import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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
import { spacing } from '@/core/theme/theme';

import { useTrips } from '../../running-plan-queries';
import { DiagramView } from './_diagram-view';
import { TimetableView } from './_timetable-view';
import { NewTripButton, TripsView } from './_trips-view';
import { ViewFrame } from './_view-frame';

/** From this width the controls fit beside the title, which leaves the height to the view. */
const MIN_WIDE_HEADER_WIDTH_PX = 800;
const HEADER_CONTROLS_WIDTH_PX = 570;
const HEADER_VIEW_CONTROL_WIDTH_PX = 305;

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
  const hasWideHeader = useWindowDimensions().width >= MIN_WIDE_HEADER_WIDTH_PX;
  const params = useLocalSearchParams<{ view?: string; tripId?: string }>();
  const view = viewSchema.catch('trips').parse(params.view);
  const [date, setDate] = useDateParam();
  const query = useTrips({ date });

  const controls = (
    <Column style={hasWideHeader ? styles.headerControls : styles.controls}>
      <Column fill={hasWideHeader}>
        <DateStepper date={date} onChange={setDate} />
      </Column>
      <Column style={hasWideHeader && styles.headerViewControl}>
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
  );

  return (
    <Screen
      layout="full"
      title={formatMessage('running.title')}
      headerActions={hasWideHeader && controls}
    >
      {!hasWideHeader && controls}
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
  headerControls: {
    flexDirection: 'row',
    gap: spacing.md,
    width: HEADER_CONTROLS_WIDTH_PX,
    marginRight: spacing.sm,
  },
  headerViewControl: { width: HEADER_VIEW_CONTROL_WIDTH_PX },
  emptyContent: { flexGrow: 1 },
});
