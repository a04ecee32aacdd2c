import { findBlockedSectionIndexes } from '@railhead/domain';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import {
  AppButton,
  QueryView,
  Screen,
  Section,
  StatusTimeline,
  type TimelineStep,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatLocalDate } from '@/core/i18n/format-time';
import { useApiQuery } from '@/core/queries/use-api-query';
import { TripConflicts } from '@/features/conflicts/presentation/components/trip-conflicts';

import { VersionList } from '../../components/version-list';
import { formatStopTimes, formatTripRoute } from '../../format-trip';
import {
  type PlannedTrip,
  useRunningPlanRepository,
  useTrip,
  useZoneOccupancies,
} from '../../running-plan-queries';
import { TripActions } from './_trip-actions';

function TripDetail({ trip }: { readonly trip: PlannedTrip }): ReactNode {
  const { plan } = trip;
  const repository = useRunningPlanRepository();
  const versions = useApiQuery({
    queryKey: ['running-plan-versions', plan.id, plan.version],
    loadData: () => repository.listVersions(plan.id),
    enabled: plan.version > 1,
  });
  const blockedIndexes = findBlockedSectionIndexes(trip, useZoneOccupancies());
  const steps = trip.stops.flatMap((stop, index): TimelineStep[] => {
    const step: TimelineStep = {
      icon: ArrowDown,
      tone: 'neutral',
      label: stop.stationName,
      detail: formatStopTimes(stop),
    };
    if (!blockedIndexes.includes(index)) return [step];
    return [
      step,
      { icon: X, tone: 'danger', label: formatMessage('trip.blockedSection') },
    ];
  });

  return (
    <>
      <TripConflicts runningPlanId={plan.id} trainCode={plan.trainCode} />
      <Section title={formatTripRoute(trip)}>
        <StatusTimeline steps={steps} />
      </Section>
      <TripActions plan={plan} />
      {versions.isEnabled && (
        <QueryView query={versions}>
          {(items) => <VersionList versions={items} />}
        </QueryView>
      )}
    </>
  );
}

export function TripScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTrip(id);
  const plan = query.data?.plan;
  return (
    <Screen
      title={
        plan
          ? formatMessage('trip.ofTrain', { train: plan.trainCode })
          : formatMessage('trip.title')
      }
      subtitle={
        plan &&
        joinDetails(
          formatLocalDate(plan.date),
          formatMessage(`track.phrase.${plan.track}`)
        )
      }
      onRefresh={query.refetch}
      footer={
        plan && (
          <>
            <AppButton
              variant="secondary"
              label={formatMessage('compliance.title')}
              onPress={() =>
                router.push(
                  `/compliance?trainId=${plan.trainId}&date=${plan.date}&tripId=${id}`
                )
              }
            />
            <AppButton
              icon={Pencil}
              label={formatMessage('common.edit')}
              onPress={() => router.push(`/trip/${id}/edit`)}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(trip) => <TripDetail trip={trip} />}
      </QueryView>
    </Screen>
  );
}
