import type { ConstructionPlan } from '@railhead/contracts';
import { formatChainageRange, getLocalDayRange } from '@railhead/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { Option } from '@/core/components';
import { SelectField, SelectInput } from '@/core/forms';
import { formatMessage, type MessageId } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useLineDate } from '@/core/time/use-line-time';
import { formatPeriod } from '@/features/construction-plans/presentation/format-period';
import { usePlanRepository } from '@/features/construction-plans/presentation/plan-queries';

import type { OrderFieldProps } from './_order-form-schema';

/** Adds "None", and an option for a linked record that the live line does not hold. */
function completeOptions(
  options: readonly Option<string>[],
  linkedId: string | null | undefined,
  unlistedLabelId: MessageId
): Option<string | null>[] {
  const isUnlisted =
    linkedId && !options.some(({ value }) => value === linkedId);
  const unlistedOptions = isUnlisted
    ? [{ value: linkedId, label: formatMessage(unlistedLabelId) }]
    : [];
  return [
    { value: null, label: formatMessage('orderCompose.noLink') },
    ...unlistedOptions,
    ...options,
  ];
}

/** An approved weekly plan has no work site, so the live line does not hold it. */
function useApprovedWeeklyPlans(): readonly ConstructionPlan[] {
  const repository = usePlanRepository();
  const { startAt: from } = getLocalDayRange(useLineDate(), useLine().timeZone);
  const query = useApiQuery({
    queryKey: ['orders', 'linkable-plans', from],
    loadData: () =>
      repository.listPlans({
        status: 'approved',
        type: 'weekly',
        sort: 'earliest',
        from,
      }),
  });
  return query.data?.items ?? [];
}

export function LinkFields({ form }: OrderFieldProps): ReactNode {
  const { control } = form;
  const { timeZone } = useLine();
  const weeklyPlans = useApprovedWeeklyPlans();
  const { zones, workSites } = useLiveLine((liveLine) => ({
    zones: liveLine.zones,
    workSites: liveLine.workSites,
  }));
  const zoneId = useWatch({ control, name: 'zoneId' });
  const { field: planField, fieldState: planState } = useController({
    control,
    name: 'planId',
  });

  const zoneOptions = zones.map((zone) => ({
    value: zone.id,
    label: formatOccupancy(zone),
  }));
  const planOptions = [...workSites, ...weeklyPlans].map((plan) => ({
    value: plan.id,
    label: joinDetails(
      formatChainageRange(plan),
      plan.unitName,
      formatPeriod(plan, timeZone)
    ),
  }));

  // An authorisation is for one work site, and must not carry over to another.
  const changePlan = (planId: string | null): void => {
    form.setValue('authorisesEntry', false);
    planField.onChange(planId);
  };

  return (
    <>
      <SelectField
        control={control}
        name="zoneId"
        label={formatMessage('orderCompose.zone')}
        options={completeOptions(
          zoneOptions,
          zoneId,
          'orderCompose.liftedZone'
        )}
      />
      <SelectInput
        label={formatMessage('orderCompose.plan')}
        options={completeOptions(
          planOptions,
          planField.value,
          'orderCompose.planWithoutWorkSite'
        )}
        value={planField.value}
        onChange={changePlan}
        errorMessage={planState.error?.message}
      />
    </>
  );
}
