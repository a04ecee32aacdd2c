import {
  formatChainage,
  formatInTimeZone,
  type Occupancy,
  type TimeRange,
  type Track,
} from '../common/index.ts';
import type { PlanType } from './plan-status.ts';

const WEEKLY_ORDER_NOTICE =
  'This order is not an authority to enter the line. Each entry needs an approved daily plan.';
const DAILY_ORDER_NOTICE =
  'Check in before entering the line, and report the line clear when everyone has left it.';

const VALIDITY_PATTERN = "HH:mm 'on' EEE d MMM yyyy";

const TRACK_PHRASES: Record<Track, string> = {
  up: 'the up track',
  down: 'the down track',
  both: 'both tracks',
};

interface OrderedWork extends Occupancy, TimeRange {
  readonly type: PlanType;
  readonly unitName: string;
  readonly content: string;
  readonly headcount: number;
  readonly machinery: string;
}

/** The wording that a dispatcher can amend before approving `plan`. */
export function generateConstructionOrderText(
  plan: OrderedWork,
  timeZone: string
): string {
  const start = formatInTimeZone(plan.startAt, timeZone, VALIDITY_PATTERN);
  const end = formatInTimeZone(plan.endAt, timeZone, VALIDITY_PATTERN);
  const limits = `${TRACK_PHRASES[plan.track]} between ${formatChainage(plan.fromKm)} and ${formatChainage(plan.toKm)}, from ${start} to ${end}`;
  const isWeekly = plan.type === 'weekly';
  return [
    isWeekly
      ? `The weekly plan of ${plan.unitName} is approved for ${limits}.`
      : `${plan.unitName} may work on ${limits}.`,
    `Work: ${plan.content}`,
    `Headcount: ${plan.headcount}`,
    `Machinery: ${plan.machinery || 'None'}`,
    isWeekly ? WEEKLY_ORDER_NOTICE : DAILY_ORDER_NOTICE,
  ].join('\n');
}

/** Appends the notice of a weekly order if an amendment removed it. */
export function ensureOrderNotice(text: string, type: PlanType): string {
  const isMissing = type === 'weekly' && !text.includes(WEEKLY_ORDER_NOTICE);
  return isMissing ? `${text}\n${WEEKLY_ORDER_NOTICE}` : text;
}
