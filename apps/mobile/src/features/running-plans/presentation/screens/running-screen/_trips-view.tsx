import { findBlockedSectionIndexes } from '@railhead/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  AppButton,
  Card,
  Column,
  ListRow,
  StatusPill,
} from '@/core/components';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { sizes, spacing } from '@/core/theme/theme';
import { ConflictCountRow } from '@/features/conflicts/presentation/components/conflict-count-row';
import { useDayConflicts } from '@/features/conflicts/presentation/conflict-queries';

import { CopyDialog } from '../../components/copy-dialog';
import {
  formatEarlierStart,
  formatTripRoute,
  formatTripTimes,
} from '../../format-trip';
import {
  type PlannedTrip,
  useZoneOccupancies,
} from '../../running-plan-queries';
import { ViewFrame } from './_view-frame';

export function NewTripButton({ date }: { readonly date: string }): ReactNode {
  return (
    <AppButton
      icon={Plus}
      label={formatMessage('trip.new')}
      onPress={() => router.push(`/trip/new?date=${date}`)}
    />
  );
}

interface TripRowProps {
  readonly trip: PlannedTrip;
  /** The date of the list. */
  readonly date: string;
  readonly status: ReactNode;
}

function TripRow({ trip, date, status }: TripRowProps): ReactNode {
  const { plan } = trip;
  return (
    <ListRow
      icon={TrainFront}
      title={joinDetails(plan.trainCode, formatTripTimes(trip))}
      subtitle={joinDetails(
        formatMessage(`direction.${trip.direction}`),
        formatTripRoute(trip),
        formatEarlierStart(trip, date)
      )}
      status={status}
      onPress={() => router.push(`/trip/${plan.id}`)}
    />
  );
}

interface TripsViewProps {
  readonly date: string;
  readonly trips: readonly PlannedTrip[];
  readonly onRefresh: () => Promise<unknown>;
}

export function TripsView({
  date,
  trips,
  onRefresh,
}: TripsViewProps): ReactNode {
  const [isCopying, setIsCopying] = useState(false);
  const pullToRefresh = usePullToRefresh(onRefresh);
  const zones = useZoneOccupancies();
  const { data: conflicts = [] } = useDayConflicts(date);
  const conflictingPlanIds = new Set(
    conflicts.flatMap((conflict) =>
      conflict.kind === 'train_train'
        ? [conflict.runningPlanId, conflict.otherRunningPlanId]
        : conflict.runningPlanId
    )
  );
  const datedPlans = trips
    .map(({ plan }) => plan)
    .filter((plan) => plan.date === date);

  const renderStatus = (trip: PlannedTrip): ReactNode => {
    if (findBlockedSectionIndexes(trip, zones).length > 0) {
      return <StatusPill tone="danger" label={formatMessage('trip.blocked')} />;
    }
    if (!conflictingPlanIds.has(trip.plan.id)) return null;
    return (
      <StatusPill tone="warning" label={formatMessage('trip.inConflict')} />
    );
  };

  return (
    <ViewFrame
      actions={
        <>
          {datedPlans.length > 0 && (
            <AppButton
              variant="secondary"
              icon={Copy}
              label={formatMessage('running.copyDay')}
              onPress={() => setIsCopying(true)}
            />
          )}
          <NewTripButton date={date} />
        </>
      }
    >
      <Column fill style={styles.list}>
        <FlashList
          {...pullToRefresh}
          data={trips}
          keyExtractor={({ plan }) => plan.id}
          renderItem={({ item }) => (
            <TripRow trip={item} date={date} status={renderStatus(item)} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Card style={styles.links}>
              <ConflictCountRow date={date} />
              <Divider />
              <ListRow
                icon={ClipboardCheck}
                title={formatMessage('compliance.summary')}
                subtitle={formatMessage('compliance.summaryHint')}
                onPress={() => router.push(`/day-summary?date=${date}`)}
              />
            </Card>
          }
        />
      </Column>
      {isCopying && (
        <CopyDialog
          plans={datedPlans}
          sourceDate={date}
          onDismiss={() => setIsCopying(false)}
        />
      )}
    </ViewFrame>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  content: { paddingHorizontal: spacing.lg },
  links: { gap: 0, paddingVertical: 0, marginBottom: spacing.xs },
});
