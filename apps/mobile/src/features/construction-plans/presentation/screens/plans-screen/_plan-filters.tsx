import type { PlanStatus } from '@railhead/domain';
import type { ReactNode } from 'react';

import { DateStepper, FilterChips, SegmentedControl } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatLocalDate } from '@/core/i18n/format-time';
import { useUser } from '@/core/session/use-user';

import { FILTER_PERIODS, type PlanFilter } from '../../../domain/plan-filter';
import { DAYS_PER_WEEK, getWeekDates } from '../../../domain/plan-periods';

/** The most used first, since the row of chips scrolls. */
const STATUS_OPTIONS: readonly PlanStatus[] = [
  'submitted',
  'approved',
  'rejected',
  'draft',
  'cancelled',
];

interface PlanFiltersProps {
  readonly filter: PlanFilter;
  readonly onChange: (filter: PlanFilter) => void;
}

function formatWeek(date: string): string {
  return getWeekDates(date)
    .map((day) => formatLocalDate(day, 'dayAndMonth'))
    .join(' – ');
}

export function PlanFilters({ filter, onChange }: PlanFiltersProps): ReactNode {
  const { role } = useUser();
  const statuses = STATUS_OPTIONS.filter(
    (status) => role === 'unit' || status !== 'draft'
  );
  const isWeek = filter.period === 'week';
  return (
    <>
      <SegmentedControl
        label={formatMessage('plans.period')}
        options={FILTER_PERIODS.map((value) => ({
          value,
          label: formatMessage(`plans.period.${value}`),
        }))}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      {filter.period !== 'upcoming' && (
        <DateStepper
          date={filter.date}
          stepDayCount={isWeek ? DAYS_PER_WEEK : 1}
          label={isWeek ? formatWeek(filter.date) : undefined}
          onChange={(date) => onChange({ ...filter, date })}
        />
      )}
      <FilterChips
        label={formatMessage('plans.status')}
        options={[undefined, ...statuses].map((value) => ({
          value,
          label: formatMessage(`plans.status.${value ?? 'all'}`),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
