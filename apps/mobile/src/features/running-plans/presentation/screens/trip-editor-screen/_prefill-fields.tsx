import {
  MS_PER_MINUTE,
  prefillStops,
  type RunningStop,
} from '@railhead/domain';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { AppButton, Notice } from '@/core/components';
import {
  DateTimeInput,
  NumberField,
  SelectField,
  useAppForm,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { useTimeFormatter } from '@/core/time/use-line-time';
import { useNowMs } from '@/core/time/use-now-ms';

import { FieldPair } from './_field-pair';

const SPEED_RANGE_KMH = { min: 5, max: 350 };
const DEFAULT_SPEED_KMH = 40;
/** The suggested departure is the next multiple of this. */
const DEPARTURE_STEP_MS = 30 * MS_PER_MINUTE;

const stationIdSchema = z.uuid(formatMessage('trip.prefill.stationMissing'));
const prefillSchema = z
  .object({
    originId: stationIdSchema,
    destinationId: stationIdSchema,
    departure: z.string(),
    speedKmh: z
      .number(formatMessage('trip.prefill.speedInvalid', SPEED_RANGE_KMH))
      .min(SPEED_RANGE_KMH.min)
      .max(SPEED_RANGE_KMH.max),
  })
  .refine(({ originId, destinationId }) => originId !== destinationId, {
    path: ['destinationId'],
    error: formatMessage('trip.prefill.sameStation'),
  });

export function PrefillFields({
  onApply,
}: {
  readonly onApply: (stops: RunningStop[]) => void;
}): ReactNode {
  const { stations } = useLine();
  const formatLineTime = useTimeFormatter();
  const suggestedDepartureMs = useNowMs(DEPARTURE_STEP_MS) + DEPARTURE_STEP_MS;
  const { control, handleSubmit } = useAppForm(prefillSchema, {
    originId: stations[0]?.id,
    destinationId: stations.at(-1)?.id,
    departure: formatLineTime(suggestedDepartureMs, 'time'),
    speedKmh: DEFAULT_SPEED_KMH,
  });
  const { value: departure, onChange: setDeparture } = useController({
    control,
    name: 'departure',
  }).field;
  const options = stations.map(({ id, name }) => ({ value: id, label: name }));

  const applyPrefill = handleSubmit(
    ({ originId, destinationId, ...timing }) => {
      const origin = stations.find(({ id }) => id === originId);
      const destination = stations.find(({ id }) => id === destinationId);
      if (origin && destination)
        onApply(prefillStops({ stations, origin, destination, ...timing }));
    }
  );

  if (stations.length < 2)
    return (
      <Notice
        tone="warning"
        message={formatMessage('trip.prefill.tooFewStations')}
      />
    );
  return (
    <>
      <FieldPair>
        <SelectField
          control={control}
          name="originId"
          label={formatMessage('trip.prefill.origin')}
          options={options}
        />
        <SelectField
          control={control}
          name="destinationId"
          label={formatMessage('trip.prefill.destination')}
          options={options}
        />
      </FieldPair>
      <FieldPair>
        <DateTimeInput
          mode="time"
          label={formatMessage('trip.prefill.departure')}
          value={departure}
          onChange={setDeparture}
        />
        <NumberField
          control={control}
          name="speedKmh"
          label={formatMessage('trip.prefill.speed')}
        />
      </FieldPair>
      <AppButton
        icon={ListOrdered}
        label={formatMessage('trip.prefill.apply')}
        onPress={applyPrefill}
      />
    </>
  );
}
