import {
  type ChainageRange,
  containsChainage,
  formatChainageRange,
  formatInTimeZone,
  getLineRange,
  type LineExtent,
  type TimeRange,
} from '../common/index.ts';

const BOUNDARY_PATTERN = 'EEE d MMM HH:mm';

export interface PlanContext {
  readonly line: LineExtent & { readonly timeZone: string };
  /** The linked weekly plan, if there is one. */
  readonly weeklyPlan: TimeRange | null;
}

export interface PlanFieldError {
  readonly path: 'startAt' | 'endAt' | 'fromKm' | 'toKm';
  readonly message: string;
}

function listTimeErrors(
  plan: TimeRange,
  { line, weeklyPlan }: PlanContext
): PlanFieldError[] {
  if (Date.parse(plan.endAt) <= Date.parse(plan.startAt)) {
    return [{ path: 'endAt', message: 'The end must be after the start.' }];
  }
  if (!weeklyPlan) return [];

  const formatBoundary = (instant: string): string =>
    formatInTimeZone(instant, line.timeZone, BOUNDARY_PATTERN);
  const errors: PlanFieldError[] = [];
  if (Date.parse(plan.startAt) < Date.parse(weeklyPlan.startAt)) {
    errors.push({
      path: 'startAt',
      message: `The start cannot be before the weekly plan's, ${formatBoundary(weeklyPlan.startAt)}.`,
    });
  }
  if (Date.parse(plan.endAt) > Date.parse(weeklyPlan.endAt)) {
    errors.push({
      path: 'endAt',
      message: `The end cannot be after the weekly plan's, ${formatBoundary(weeklyPlan.endAt)}.`,
    });
  }
  return errors;
}

function listChainageErrors(
  plan: ChainageRange,
  line: LineExtent
): PlanFieldError[] {
  const lineRange = getLineRange(line);
  const message = `The chainage must be on the line, ${formatChainageRange(lineRange)}.`;
  return (['fromKm', 'toKm'] as const)
    .filter((path) => !containsChainage(lineRange, plan[path]))
    .map((path) => ({ path, message }));
}

/** The rules that span fields or records. The form and the server both apply them. */
export function listPlanErrors(
  plan: TimeRange & ChainageRange,
  context: PlanContext
): PlanFieldError[] {
  return [
    ...listTimeErrors(plan, context),
    ...listChainageErrors(plan, context.line),
  ];
}
