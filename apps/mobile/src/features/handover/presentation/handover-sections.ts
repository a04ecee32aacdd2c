import type {
  Alarm,
  ConstructionPlan,
  DispatchOrder,
  ProtectionZone,
  Train,
  WorkSite,
} from '@railhead/contracts';
import {
  formatChainage,
  getWorkSitePhase,
  resolveTrainStatus,
} from '@railhead/domain';
import { compact } from 'es-toolkit/array';
import type { Href } from 'expo-router';

import { formatMessage } from '@/core/i18n/format-message';
import {
  formatOccupancy,
  formatSpeed,
  joinDetails,
} from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import type { LiveLine } from '@/core/live-line/line-replica';
import type { Tone } from '@/core/theme/theme';
import { summarizeReceipts } from '@/features/orders/presentation/order-status';

interface HandoverItem {
  readonly id: string;
  readonly title: string;
  readonly detail: string;
  readonly statusLabel?: string;
  readonly tone: Tone;
  readonly href: Href;
}

export interface HandoverSection {
  readonly name:
    'alarms' | 'zones' | 'workSites' | 'orders' | 'trains' | 'plans';
  /** Undefined when the records could not be loaded. */
  readonly items: readonly HandoverItem[] | undefined;
}

interface HandoverInputs extends LiveLine {
  readonly pendingPlans: readonly ConstructionPlan[] | undefined;
  readonly nowMs: number;
}

function formatInstant(instant: string, { line }: HandoverInputs): string {
  return formatTime(instant, line.timeZone, 'dateTime');
}

function describeAlarm(alarm: Alarm, inputs: HandoverInputs): HandoverItem {
  return {
    id: alarm.id,
    title: formatInstant(alarm.occurredAt, inputs),
    detail: alarm.summary,
    tone: 'danger',
    href: '/alarms',
  };
}

function describeZone(
  zone: ProtectionZone,
  inputs: HandoverInputs
): HandoverItem {
  return {
    id: zone.id,
    title: formatOccupancy(zone),
    detail: formatMessage('handover.since', {
      time: formatInstant(zone.createdAt, inputs),
    }),
    statusLabel: zone.confirmedAt
      ? undefined
      : formatMessage('handover.zoneUnreviewed'),
    tone: 'danger',
    href: `/hazard/${zone.hazardId}`,
  };
}

function describeActiveWorkSite(
  site: WorkSite,
  inputs: HandoverInputs
): HandoverItem | null {
  const phase = getWorkSitePhase(site, inputs.nowMs);
  if (phase === 'scheduled' || phase === 'ended') return null;
  const authorisedCodes = inputs.trains
    .filter(({ id }) => site.authorisedTrainIds.includes(id))
    .map(({ code }) => code);
  return {
    id: site.id,
    title: site.unitName,
    detail: joinDetails(
      formatOccupancy(site),
      formatMessage('quantity.people', { count: site.headcount }),
      formatMessage('handover.until', {
        time: formatInstant(site.endAt, inputs),
      }),
      authorisedCodes.length > 0 &&
        formatMessage('workSite.authorised', {
          trains: authorisedCodes.join(', '),
        })
    ),
    statusLabel: formatMessage(`handover.workSite.${phase}`),
    tone: phase === 'overrun' ? 'danger' : 'warning',
    href: `/work-site/${site.id}`,
  };
}

function describeOrder(order: DispatchOrder): HandoverItem {
  const trainCodes = order.receipts
    .filter(({ status }) => status !== 'confirmed')
    .map(({ trainCode }) => trainCode);
  const { label, tone } = summarizeReceipts(order.receipts);
  return {
    id: order.id,
    title: order.number,
    detail: joinDetails(
      formatMessage('handover.awaiting', { codes: trainCodes.join(', ') }),
      order.text
    ),
    statusLabel: label,
    tone,
    href: `/order/${order.id}`,
  };
}

function describePositionedTrain(
  train: Train,
  inputs: HandoverInputs
): HandoverItem | null {
  const position = inputs.positions[train.id];
  if (!position) return null;

  const { kind } = resolveTrainStatus(
    position,
    inputs.line.tunnels,
    inputs.nowMs
  );
  const { direction, speedKmh } = position;
  const chainage = formatChainage(position.km);
  const location =
    kind === 'live'
      ? joinDetails(
          chainage,
          direction && formatMessage(`direction.${direction}`),
          speedKmh !== null && formatSpeed(speedKmh)
        )
      : formatMessage('handover.lastKnown', {
          chainage,
          time: formatInstant(position.lastKnownAt, inputs),
        });
  return {
    id: train.id,
    title: train.code,
    detail: joinDetails(
      location,
      formatMessage(`track.phrase.${train.track}`),
      train.driverName
    ),
    statusLabel: formatMessage(`handover.train.${kind}`),
    tone: kind === 'live' ? 'live' : 'neutral',
    href: `/diagram?trainId=${train.id}`,
  };
}

function describePlan(
  plan: ConstructionPlan,
  inputs: HandoverInputs
): HandoverItem {
  return {
    id: plan.id,
    title: plan.unitName,
    detail: joinDetails(
      formatOccupancy(plan),
      formatMessage('handover.starts', {
        time: formatInstant(plan.startAt, inputs),
      })
    ),
    tone: 'neutral',
    href: `/plan/${plan.id}`,
  };
}

/** What is in force on the line, most urgent first; shared by the screen and the print. */
export function listHandoverSections(
  inputs: HandoverInputs
): HandoverSection[] {
  const { alarms, zones, workSites, orders, trains, pendingPlans } = inputs;
  return [
    {
      name: 'alarms',
      items: alarms.map((alarm) => describeAlarm(alarm, inputs)),
    },
    { name: 'zones', items: zones.map((zone) => describeZone(zone, inputs)) },
    {
      name: 'workSites',
      items: compact(
        workSites.map((site) => describeActiveWorkSite(site, inputs))
      ),
    },
    { name: 'orders', items: orders.map(describeOrder) },
    {
      name: 'trains',
      items: compact(
        trains.map((train) => describePositionedTrain(train, inputs))
      ),
    },
    {
      name: 'plans',
      items: pendingPlans?.map((plan) => describePlan(plan, inputs)),
    },
  ];
}

/** The number of items, "None" or "Unknown". */
export function formatItemCount({ items }: HandoverSection): string {
  if (!items) return formatMessage('handover.unknown');
  return items.length === 0
    ? formatMessage('handover.none')
    : String(items.length);
}
