import type { ConstructionPlan } from '@railhead/contracts';
import {
  getLocalDate,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  PLAN_TYPES,
  type PlanType,
  toIsoInstant,
} from '@railhead/domain';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { SegmentedControl } from '@/core/components';
import { FieldFrame, InstantField, SelectInput } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLine } from '@/core/live-line/use-live-line';

import { linkWeeklyPlan, type PlanInput } from '../../../domain/plan-input';
import { getDefaultPeriod } from '../../../domain/plan-periods';
import type { PlanFormState } from './_use-plan-form';

interface ScheduleFieldsProps {
  readonly form: PlanFormState;
  readonly weeklyPlans: readonly ConstructionPlan[];
}

function formatPlanDuration(durationMs: number): string {
  return formatMessage('planForm.duration', {
    days: Math.floor(durationMs / MS_PER_DAY),
    hours: Math.floor((durationMs % MS_PER_DAY) / MS_PER_HOUR),
    minutes: Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE),
  });
}

export function ScheduleFields({
  form,
  weeklyPlans,
}: ScheduleFieldsProps): ReactNode {
  const { timeZone } = useLine();
  const { control } = form;
  const { errors, touchedFields } = useFormState({ control });
  const [type, parentWeeklyId, startAt, endAt] = useWatch({
    control,
    name: ['type', 'parentWeeklyId', 'startAt', 'endAt'],
  });
  const durationMs = Date.parse(endAt) - Date.parse(startAt);

  const updateFields = (fields: Partial<PlanInput>): void => {
    form.setValues(fields, { shouldDirty: true, shouldValidate: true });
    void form.trigger(['startAt', 'endAt']);
  };

  const changeType = (newType: PlanType): void => {
    if (newType === type) return;
    updateFields({ type: newType, parentWeeklyId: null });
    if (touchedFields.startAt || touchedFields.endAt) return;
    updateFields(
      getDefaultPeriod(newType, getLocalDate(startAt, timeZone), timeZone)
    );
  };

  const changeWeeklyPlan = (planId: string | null): void => {
    const weeklyPlan = weeklyPlans.find(({ id }) => id === planId);
    updateFields(
      weeklyPlan
        ? linkWeeklyPlan(form.getValues(), weeklyPlan, timeZone)
        : { parentWeeklyId: planId }
    );
  };

  /** The end follows the start until the user has set it. */
  const followStart = (newStartAt: string): void =>
    updateFields({
      endAt: touchedFields.endAt
        ? endAt
        : toIsoInstant(Date.parse(newStartAt) + durationMs),
    });

  const weeklyOptions = weeklyPlans.map((plan) => ({
    value: plan.id,
    label: joinDetails(
      formatTime(plan.startAt, timeZone, 'date'),
      formatOccupancy(plan)
    ),
  }));
  if (parentWeeklyId && !weeklyPlans.some(({ id }) => id === parentWeeklyId)) {
    weeklyOptions.push({
      value: parentWeeklyId,
      label: formatMessage('planForm.linkedWeekly'),
    });
  }

  return (
    <>
      <FieldFrame
        label={formatMessage('plan.type')}
        hint={
          type === 'weekly' ? formatMessage('plan.weeklyNotice') : undefined
        }
      >
        <SegmentedControl
          label={formatMessage('plan.type')}
          options={PLAN_TYPES.map((value) => ({
            value,
            label: formatMessage(`plan.type.${value}`),
          }))}
          value={type}
          onChange={changeType}
        />
      </FieldFrame>
      {type === 'daily' && weeklyOptions.length > 0 && (
        <SelectInput<string | null>
          label={formatMessage('plan.title.weekly')}
          hint={formatMessage('planForm.weeklyHint')}
          errorMessage={errors.parentWeeklyId?.message}
          options={[
            { value: null, label: formatMessage('plan.none') },
            ...weeklyOptions,
          ]}
          value={parentWeeklyId}
          onChange={changeWeeklyPlan}
        />
      )}
      <InstantField
        control={control}
        name="startAt"
        label={formatMessage('plan.start')}
        onChange={followStart}
      />
      <InstantField
        control={control}
        name="endAt"
        label={formatMessage('plan.end')}
        hint={formatPlanDuration(durationMs)}
      />
    </>
  );
}
