import { createReturnSchedule } from '@railhead/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenLoader } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useDateParam } from '@/core/navigation/use-date-param';

import { type PlannedTrip, useTrip } from '../../running-plan-queries';
import { TripForm } from './_trip-form';

interface TripLoaderProps {
  readonly title: string;
  readonly renderForm: (trip: PlannedTrip) => ReactNode;
}

/** Renders the form once the trip named by the route is loaded. */
function TripLoader({ title, renderForm }: TripLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTrip(id);
  return (
    <ScreenLoader title={title} query={query}>
      {renderForm}
    </ScreenLoader>
  );
}

export function NewTripScreen(): ReactNode {
  const [date] = useDateParam();
  const onlyTrainId = useLiveLine(({ trains }) =>
    trains.length === 1 ? trains[0]?.id : undefined
  );
  return (
    <TripForm
      title={formatMessage('trip.new')}
      initialValues={{ trainId: onlyTrainId ?? '', date, stops: [] }}
    />
  );
}

export function EditTripScreen(): ReactNode {
  const title = formatMessage('trip.edit');
  return (
    <TripLoader
      title={title}
      renderForm={({ plan }) => (
        <TripForm title={title} initialValues={plan} editedPlan={plan} />
      )}
    />
  );
}

export function ReturnTripScreen(): ReactNode {
  const title = formatMessage('trip.addReturn');
  return (
    <TripLoader
      title={title}
      renderForm={({ plan }) => (
        <TripForm
          title={title}
          initialValues={{ ...plan, ...createReturnSchedule(plan) }}
        />
      )}
    />
  );
}
