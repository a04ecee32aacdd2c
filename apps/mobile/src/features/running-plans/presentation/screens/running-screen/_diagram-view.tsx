import type { Conflict } from '@railhead/contracts';
import { MS_PER_MINUTE } from '@railhead/domain';
import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppButton, ButtonRow, Column, Notice } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { PrintButton } from '@/core/printing/print-button';
import { sizes, spacing } from '@/core/theme/theme';
import { useNowMs } from '@/core/time/use-now-ms';
import { useDayTrajectories } from '@/features/compliance/presentation/compliance-queries';
import { useLiveTrajectories } from '@/features/compliance/presentation/use-live-trajectories';
import {
  useDayConflicts,
  usePlanOccupancies,
  useTripConflicts,
} from '@/features/conflicts/presentation/conflict-queries';
import { describeConflict } from '@/features/conflicts/presentation/describe-conflict';

import type { ChartContent, ChartMarker } from '../../chart/chart-content';
import { getDayViewport } from '../../chart/chart-viewport';
import { SpaceTimeChart } from '../../chart/space-time-chart';
import { createDiagramPrintout } from '../../printing/diagram-printout';
import {
  type PlannedTrip,
  useZoneOccupancies,
} from '../../running-plan-queries';

function toConflictMarker(conflict: Conflict, timeZone: string): ChartMarker {
  return {
    timeMs: Date.parse(conflict.time),
    km: conflict.km,
    tone: conflict.kind === 'train_zone' ? 'danger' : 'warning',
    description: describeConflict(conflict, timeZone),
    href: `/trip/${conflict.runningPlanId}`,
  };
}

/** Tells the dispatcher at once when the trip that was just generated has conflicts. */
function TripConflictsButton({
  trip: { plan },
}: {
  readonly trip: PlannedTrip;
}): ReactNode {
  const { data: conflicts = [] } = useTripConflicts(plan.id);
  if (conflicts.length === 0) return null;
  return (
    <AppButton
      variant="dangerTint"
      icon={TriangleAlert}
      label={formatMessage('conflict.ofTrip', {
        train: plan.trainCode,
        count: conflicts.length,
      })}
      onPress={() => router.push(`/trip/${plan.id}`)}
    />
  );
}

interface DiagramViewProps {
  readonly date: string;
  readonly trips: readonly PlannedTrip[];
  readonly focusedTrip: PlannedTrip | undefined;
}

/** Offers the return while the train of `focusedTrip` has more trips in that direction than back. */
function NextTripButton({
  date,
  trips,
  focusedTrip,
}: DiagramViewProps): ReactNode {
  const [outboundTrips, returnTrips] = partition(
    trips.filter(({ plan }) => plan.trainId === focusedTrip?.plan.trainId),
    ({ direction }) => direction === focusedTrip?.direction
  );
  const lacksReturn = focusedTrip && outboundTrips.length > returnTrips.length;
  return (
    <AppButton
      variant="secondary"
      label={formatMessage(lacksReturn ? 'trip.addReturn' : 'trip.new')}
      onPress={() =>
        router.push(
          lacksReturn
            ? `/trip/${focusedTrip.plan.id}/return`
            : `/trip/new?date=${date}`
        )
      }
    />
  );
}

export function DiagramView({
  date,
  trips,
  focusedTrip,
}: DiagramViewProps): ReactNode {
  const line = useLine();
  const { width } = useWindowDimensions();
  const nowMs = useNowMs(MS_PER_MINUTE / 4);
  const zones = useZoneOccupancies();
  const conflicts = useDayConflicts(date);
  const occupancies = usePlanOccupancies(date);
  const recorded = useDayTrajectories(date);
  const trajectories = useLiveTrajectories(date, recorded.data);
  const content: ChartContent = useMemo(
    () => ({
      line,
      date,
      nowMs,
      trips,
      zones,
      trajectories,
      showsTrainCodes: true,
      planOccupancies: occupancies.data ?? [],
      markers: (conflicts.data ?? []).map((conflict) =>
        toConflictMarker(conflict, line.timeZone)
      ),
    }),
    [
      line,
      date,
      nowMs,
      trips,
      zones,
      trajectories,
      occupancies.data,
      conflicts.data,
    ]
  );
  const isIncomplete =
    conflicts.hasNextPage ||
    [conflicts, occupancies, recorded].some(({ isError }) => isError);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {isIncomplete && (
        <Notice
          tone="warning"
          message={formatMessage('workingDiagram.incomplete')}
        />
      )}
      {focusedTrip && <TripConflictsButton trip={focusedTrip} />}
      <SpaceTimeChart
        key={focusedTrip?.origin.depMs}
        layout="fill"
        label={formatMessage('workingDiagram.label', { count: trips.length })}
        content={content}
        initialViewport={getDayViewport(content, {
          focusedTrip,
          widthPx: width,
        })}
      />
      <Column style={styles.actions}>
        <ButtonRow>
          <NextTripButton date={date} trips={trips} focusedTrip={focusedTrip} />
          <PrintButton createDocument={() => createDiagramPrintout(content)} />
        </ButtonRow>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  actions: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
});
