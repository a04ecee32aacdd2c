import {
  type CreateRunningPlan,
  createRunningPlanSchema,
  type RunningPlan,
} from '@railhead/contracts';
import { type RunningStop, validateStops } from '@railhead/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { AppButton, Chip, Screen, Section } from '@/core/components';
import {
  DateTimeInput,
  SelectField,
  showFormError,
  useAppForm,
  useDiscardGuard,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { useRunningPlanRepository } from '../../running-plan-queries';
import { FieldPair } from './_field-pair';
import { PrefillFields } from './_prefill-fields';
import { StopRow } from './_stop-row';

/** Narrows the input type: the form holds every field that a request may omit. */
const formSchema = z.preprocess(
  (values: CreateRunningPlan) => values,
  createRunningPlanSchema
);

interface TripFormProps {
  readonly title: string;
  readonly initialValues: CreateRunningPlan;
  /** Absent when the form creates a plan. */
  readonly editedPlan?: RunningPlan;
}

export function TripForm({
  title,
  initialValues,
  editedPlan,
}: TripFormProps): ReactNode {
  const repository = useRunningPlanRepository();
  const { stations } = useLine();
  const trains = useLiveLine((liveLine) => liveLine.trains);
  // The server refuses the update if someone replaces this version meanwhile.
  const [version] = useState(editedPlan?.version);
  const [isPrefillOpen, setIsPrefillOpen] = useState(
    initialValues.stops.length === 0
  );
  const form = useAppForm(formSchema, initialValues);
  const { control, formState } = form;
  const dateField = useController({ control, name: 'date' });
  const { value: stops, onChange: setStops } = useController({
    control,
    name: 'stops',
  }).field;
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const {
    mutate: savePlan,
    isPending,
    error,
  } = useApiMutation({
    sendWrite: (input: CreateRunningPlan, key) =>
      editedPlan
        ? repository.updatePlan({ ...input, id: editedPlan.id, version }, key)
        : repository.createPlan(input, key),
    onSuccess: ({ id, date }) => {
      releaseGuard();
      router.dismissTo(`/running?date=${date}&view=diagram&tripId=${id}`);
    },
    onError: (refusal) => showFormError(form, refusal),
  });
  const validation = validateStops(stops, stations);
  const stopError =
    formState.isSubmitted && !validation.ok ? validation.error : undefined;
  const submitPlan = form.handleSubmit((input) => {
    if (validation.ok) savePlan(input);
  });

  const applyPrefill = (prefilledStops: RunningStop[]): void => {
    setStops(prefilledStops);
    setIsPrefillOpen(false);
  };

  return (
    <Screen
      title={title}
      errorMessage={
        stopError
          ? formatMessage('trip.checkRow', { number: stopError.rowIndex + 1 })
          : (formState.errors.stops?.message ?? error?.message)
      }
      footer={
        stops.length > 0 && (
          <AppButton
            label={formatMessage('trip.generate')}
            isLoading={isPending}
            onPress={submitPlan}
          />
        )
      }
    >
      <FieldPair>
        <SelectField
          control={control}
          name="trainId"
          label={formatMessage('trip.train')}
          options={trains.map(({ id, code }) => ({ value: id, label: code }))}
        />
        <DateTimeInput
          mode="date"
          label={formatMessage('date.label')}
          value={dateField.field.value}
          onChange={dateField.field.onChange}
          errorMessage={dateField.fieldState.error?.message}
        />
      </FieldPair>
      {isPrefillOpen && <PrefillFields onApply={applyPrefill} />}
      {stops.length > 0 && (
        <Section
          title={formatMessage('trip.stops')}
          trailing={
            !isPrefillOpen && (
              <Chip
                label={formatMessage('trip.prefill.reopen')}
                onPress={() => setIsPrefillOpen(true)}
              />
            )
          }
        >
          {stops.map((stop, rowIndex) => (
            <StopRow
              key={rowIndex}
              stops={stops}
              stop={stop}
              rowIndex={rowIndex}
              error={stopError?.rowIndex === rowIndex ? stopError : undefined}
              onChange={setStops}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
