import type { Alarm } from '@railhead/contracts';
import { MS_PER_SECOND } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';

import type { Alert } from '../../domain/alert';

export const REMINDER_INTERVAL_MS = 30 * MS_PER_SECOND;

export const ALARM_DEFAULTS = {
  level: 'alarm',
  tone: 'danger',
  repeatIntervalMs: 15 * MS_PER_SECOND,
} as const;

/** The alert of an alarm that the server has stored. */
export function createAlarmAlert(alarm: Alarm, timeZone: string): Alert {
  return {
    ...ALARM_DEFAULTS,
    id: `alarm:${alarm.id}`,
    title: formatMessage(`alarm.kind.${alarm.kind}`),
    detail: joinDetails(
      alarm.summary,
      formatTime(alarm.occurredAt, timeZone, 'time')
    ),
    speechText: alarm.summary,
    isPast: true,
  };
}
