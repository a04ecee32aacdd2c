import type { WorkSite } from '@railhead/contracts';
import {
  type CrewThreat,
  isWorkSiteOverrun,
  MS_PER_SECOND,
} from '@railhead/domain';
import { compact } from 'es-toolkit/array';

import { formatMessage } from '@/core/i18n/format-message';
import {
  formatDistance,
  formatDuration,
  joinDetails,
} from '@/core/i18n/format-quantity';

import {
  type Alert,
  type AlertContext,
  type AlertSource,
  getCountdownStage,
} from '../../domain/alert';
import { getCrewStatus } from '../../domain/crew-status';
import {
  ALARM_DEFAULTS,
  createAlarmAlert,
  REMINDER_INTERVAL_MS,
} from './alarm-alert';

export function describeThreat({ train, arrivalSeconds }: CrewThreat): string {
  return joinDetails(
    train.code,
    formatMessage(`crewAlert.track.${train.track}`),
    arrivalSeconds !== null &&
      formatMessage('crewAlert.arrival', {
        duration: formatDuration(arrivalSeconds * MS_PER_SECOND),
      })
  );
}

function createUnknownAlert(id: string, title: string, detail: string): Alert {
  return {
    id,
    title,
    detail,
    level: 'alarm',
    tone: 'warning',
    speechText: `${title}. ${detail}`,
    repeatIntervalMs: REMINDER_INTERVAL_MS,
  };
}

function createThreatAlert(threat: CrewThreat): Alert | null {
  const { kind, train, distanceM } = threat;
  if (kind === 'standing' || kind === 'distant') return null;

  const id = `${kind}:${train.id}`;
  const title = formatMessage(`crewAlert.${kind}`);
  if (kind === 'unknown') {
    return createUnknownAlert(
      id,
      title,
      formatMessage('crewAlert.unknownDetail', { code: train.code })
    );
  }
  const distance = formatDistance(distanceM);
  const track = formatMessage(`crewAlert.track.${train.track}`);
  return {
    ...ALARM_DEFAULTS,
    id,
    title,
    detail: describeThreat(threat),
    value: kind === 'approaching' ? distance : undefined,
    stage: getCountdownStage(distanceM),
    speechText: formatMessage(`crewAlert.${kind}Speech`, { track, distance }),
  };
}

function listTrainAlerts(
  context: AlertContext,
  unitId: string | null
): Alert[] {
  const status = getCrewStatus(context, unitId);
  if (status.kind === 'not_checked_in') return [];
  if (status.kind === 'connected')
    return compact(status.threats.map(createThreatAlert));

  const alert = createUnknownAlert(
    status.kind,
    formatMessage('crewAlert.disconnected'),
    formatMessage('crewAlert.disconnectedDetail')
  );
  // `connecting` is silent: it becomes `disconnected` once the data is too old.
  return status.kind === 'connecting'
    ? [{ ...alert, speechText: undefined, repeatIntervalMs: undefined }]
    : [alert];
}

function createOverrunAlert({ id }: WorkSite): Alert {
  const title = formatMessage('alarm.kind.work_site_overrun');
  const detail = formatMessage('crewAlert.overrunDetail');
  return {
    id: `overrun:${id}`,
    // Below `alarm`, so that a train warning interrupts it.
    level: 'warning',
    tone: 'danger',
    title,
    detail,
    speechText: `${title}. ${detail}`,
    repeatIntervalMs: REMINDER_INTERVAL_MS,
  };
}

export function createCrewAlertSource(unitId: string | null): AlertSource {
  return (context) => {
    const { line, alarms, workSites } = context.liveLine;
    const entryAlerts = alarms
      .filter(({ kind }) => kind === 'work_site_entry')
      .map((alarm) => createAlarmAlert(alarm, line.timeZone));
    const overrunAlerts = workSites
      .filter(
        (workSite) =>
          workSite.unitId === unitId &&
          isWorkSiteOverrun(workSite, context.nowMs)
      )
      .map(createOverrunAlert);
    return [
      ...listTrainAlerts(context, unitId),
      ...entryAlerts,
      ...overrunAlerts,
    ];
  };
}
