import type { Compliance } from '@railhead/contracts';
import { isDeviation, resolveTrips } from '@railhead/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import {
  AppText,
  Column,
  DateStepper,
  FilterChips,
  Notice,
  QueryView,
  Screen,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';
import { useDateParam } from '@/core/navigation/use-date-param';
import { VersionList } from '@/features/running-plans/presentation/components/version-list';
import {
  formatDeparture,
  formatTripRoute,
  formatTripTimes,
} from '@/features/running-plans/presentation/format-trip';

import { useCompliance } from '../../compliance-queries';
import { StopResultRow } from '../../components/stop-result-row';
import { ComplianceChart } from './_compliance-chart';

function ComplianceReport({
  compliance,
}: {
  readonly compliance: Compliance;
}): ReactNode {
  const { timeZone } = useLine();
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  const trips = resolveTrips(
    compliance.trips.map(({ plan }) => plan),
    timeZone
  );
  const selectedTrip = trips.find(({ plan }) => plan.id === tripId);
  const shownTrips = selectedTrip ? [selectedTrip] : trips;
  const results = compliance.trips
    .filter(({ plan }) => !selectedTrip || plan.id === tripId)
    .flatMap(({ stops }) => stops);
  const deviationCount = results.filter(({ status }) =>
    isDeviation(status)
  ).length;

  return (
    <>
      {trips.length > 1 && (
        <FilterChips
          label={formatMessage('trip.title')}
          options={[
            { value: '', label: formatMessage('compliance.allTrips') },
            ...trips.map(({ plan, origin, direction }) => ({
              value: plan.id,
              label: `${formatDeparture(origin)} ${formatMessage(`direction.${direction}`)}`,
            })),
          ]}
          value={selectedTrip?.plan.id ?? ''}
          onChange={(id) => router.setParams({ tripId: id })}
        />
      )}
      <ComplianceChart
        key={`${compliance.date}:${selectedTrip?.plan.id}`}
        compliance={compliance}
        trips={trips}
        results={results}
      />
      {trips.length === 0 ? (
        <Notice
          tone="neutral"
          message={formatMessage('compliance.noPlanMessage')}
        />
      ) : (
        <AppText variant="title" role="heading">
          {formatMessage('compliance.deviationCount', {
            count: deviationCount,
          })}
        </AppText>
      )}
      {shownTrips.map((trip) => (
        <Column key={trip.plan.id}>
          {trips.length > 1 && (
            <AppText variant="label" tone="neutral" role="heading">
              {joinDetails(formatTripTimes(trip), formatTripRoute(trip))}
            </AppText>
          )}
          {results
            .filter(({ runningPlanId }) => runningPlanId === trip.plan.id)
            .map((result) => (
              <Fragment key={result.stationId}>
                <StopResultRow result={result} />
                <Divider />
              </Fragment>
            ))}
        </Column>
      ))}
      <VersionList versions={compliance.replacedVersions} />
    </>
  );
}

export function ComplianceScreen(): ReactNode {
  const { trainId } = useLocalSearchParams<{ trainId: string }>();
  const [date, setDate] = useDateParam();
  const query = useCompliance({ trainId, date });
  return (
    <Screen
      title={formatMessage('compliance.title')}
      subtitle={query.data?.trainCode}
      onRefresh={query.refetch}
    >
      <DateStepper date={date} onChange={setDate} />
      <QueryView query={query}>
        {(compliance) => <ComplianceReport compliance={compliance} />}
      </QueryView>
    </Screen>
  );
}
