import type { Alarm, DispatchOrder, ProtectionZone } from '@railhead/contracts';
import {
  type AlarmKind,
  hasOverdueAlert,
  MS_PER_SECOND,
} from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';
import { shallow } from 'zustand/shallow';

import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';

import type { Alert, AlertContext, AlertSource } from '../../domain/alert';
import { resolveLiveOccupancy } from '../../domain/live-occupancy';
import { createAlarmAlert, REMINDER_INTERVAL_MS } from './alarm-alert';
import { listTrafficAlerts } from './traffic-alerts';

/** Long enough for a reconnect after a brief loss of signal. */
const MAX_OFFLINE_DATA_AGE_MS = 30 * MS_PER_SECOND;

const KINDS_BY_URGENCY: readonly AlarmKind[] = [
  'work_site_entry',
  'train_proximity',
  'zone_entry',
  'tunnel_overdue',
  'work_site_overrun',
];

export function getAlarmPath({ trainId, workSiteId }: Alarm): string {
  return trainId ? `/diagram?trainId=${trainId}` : `/work-site/${workSiteId}`;
}

function listOverdueAlerts({ id, number, receipts }: DispatchOrder): Alert[] {
  const overdueReceipts = receipts.filter(hasOverdueAlert);
  if (overdueReceipts.length === 0) return [];
  const codes = overdueReceipts.map(({ trainCode }) => trainCode).join(', ');
  return [
    {
      id: `overdue:${id}`,
      level: 'warning',
      tone: 'danger',
      title: formatMessage('dispatcherAlert.orderOverdue'),
      detail: joinDetails(number, codes),
      speechText: formatMessage('dispatcherAlert.orderOverdueSpeech', {
        codes,
      }),
      repeatIntervalMs: REMINDER_INTERVAL_MS,
      record: { type: 'order', id },
      path: `/order/${id}`,
    },
  ];
}

function createNewZoneAlert(zone: ProtectionZone): Alert {
  const title = formatMessage('dispatcherAlert.newZone');
  return {
    id: `zone:${zone.id}`,
    level: 'warning',
    tone: 'danger',
    title,
    detail: formatOccupancy(zone),
    speechText: title,
    path: zone.hazardId ? `/hazard/${zone.hazardId}` : '/hazards',
  };
}

/** Without this, an outage would sound the same as a line with no alarms. */
function listOutageAlerts({
  connection,
  syncedAtMs,
  nowMs,
}: AlertContext): Alert[] {
  if (connection !== 'offline' || nowMs - syncedAtMs < MAX_OFFLINE_DATA_AGE_MS)
    return [];

  const title = formatMessage('dispatcherAlert.outage');
  const detail = formatMessage('dispatcherAlert.outageDetail');
  return [
    {
      id: 'outage',
      level: 'warning',
      tone: 'warning',
      title,
      detail,
      speechText: `${title}. ${detail}`,
      path: '/diagram',
    },
  ];
}

function listDispatcherAlerts(context: AlertContext): Alert[] {
  const { liveLine, nowMs } = context;
  const { line, alarms, orders, zones } = liveLine;
  return [
    ...sortBy(alarms, [({ kind }) => KINDS_BY_URGENCY.indexOf(kind)]).map(
      (alarm): Alert => ({
        ...createAlarmAlert(alarm, line.timeZone),
        title: alarm.summary,
        detail: formatMessage('dispatcherAlert.alarmTime', {
          time: formatTime(alarm.occurredAt, line.timeZone, 'timeWithSeconds'),
        }),
        record: { type: 'alarm', id: alarm.id },
        path: getAlarmPath(alarm),
      })
    ),
    ...listOutageAlerts(context),
    ...orders.flatMap(listOverdueAlerts),
    ...zones.filter(({ confirmedAt }) => !confirmedAt).map(createNewZoneAlert),
    ...listTrafficAlerts(resolveLiveOccupancy(liveLine, nowMs)),
  ];
}

/** Positions arrive many times a second, so they alone update the result once a second. */
export function createDispatcherAlertSource(): AlertSource {
  let cacheKey: readonly unknown[] = [];
  let alerts: Alert[] = [];
  return (context) => {
    const { liveLine, connection, nowMs } = context;
    const { alarms, orders, zones } = liveLine;
    const key = [
      alarms,
      orders,
      zones,
      connection,
      Math.floor(nowMs / MS_PER_SECOND),
    ];
    if (!shallow(key, cacheKey)) alerts = listDispatcherAlerts(context);
    cacheKey = key;
    return alerts;
  };
}
