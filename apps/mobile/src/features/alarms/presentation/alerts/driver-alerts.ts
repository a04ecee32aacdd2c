import {
  type AreaWarning,
  type DriverWarning,
  formatChainage,
  type TrainOccupancy,
  type TrainWarning,
} from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';
import {
  formatDistance,
  formatOccupancy,
  formatSpeed,
  joinDetails,
} from '@/core/i18n/format-quantity';

import { type Alert, getCountdownStage } from '../../domain/alert';
import type { AreaEntry } from '../../domain/entry-tracker';
import { ALARM_DEFAULTS } from './alarm-alert';

function createCountdown(
  title: string,
  distanceM: number
): Pick<Alert, 'title' | 'value' | 'stage' | 'speechText'> {
  const distance = formatDistance(distanceM);
  return {
    title,
    value: distance,
    stage: getCountdownStage(distanceM),
    speechText: formatMessage('alert.distanceSpeech', { title, distance }),
  };
}

function createAreaAlert({
  area,
  level,
  relation,
  distanceM,
}: AreaWarning): Alert {
  const base = {
    id: `area:${area.id}:${level}:${relation}`,
    level,
    detail: formatOccupancy(area),
  };
  if (level === 'notice') {
    const title = formatMessage('driverAlert.authorised');
    const content =
      relation === 'inside'
        ? { title, speechText: title }
        : createCountdown(title, distanceM);
    return { ...base, ...content, tone: 'neutral' };
  }
  const title = formatMessage(
    `driverAlert.${area.kind}.${relation === 'ahead' ? 'ahead' : 'nearby'}`
  );
  return {
    ...base,
    ...createCountdown(title, distanceM),
    tone: area.kind === 'zone' ? 'danger' : 'warning',
  };
}

function createTrainAlert({
  otherTrain,
  level,
  distanceM,
  closingSpeedKmh,
}: TrainWarning): Alert {
  const { code, isEstimated, position } = otherTrain;
  const chainage = formatChainage(position.km);
  const title = formatMessage(
    isEstimated ? 'driverAlert.trainEstimated' : 'driverAlert.trainClosing',
    { code }
  );
  const alert: Alert = {
    ...createCountdown(title, distanceM),
    id: `train:${otherTrain.id}:${level}`,
    level,
    tone: 'warning',
    detail: isEstimated
      ? formatMessage('alert.lastKnown', { chainage })
      : joinDetails(
          chainage,
          formatMessage('alert.closingSpeed', {
            speed: formatSpeed(closingSpeedKmh),
          })
        ),
  };
  if (level !== 'alarm') return alert;
  return {
    ...alert,
    ...ALARM_DEFAULTS,
    speechText: formatMessage('alert.stopSpeech', { title }),
  };
}

function createTunnelOverdueAlert(): Alert {
  const title = formatMessage('alarm.kind.tunnel_overdue');
  const detail = formatMessage('driverAlert.callDispatcher');
  return {
    ...ALARM_DEFAULTS,
    id: 'tunnel-overdue',
    title,
    detail,
    speechText: `${title}. ${detail}`,
  };
}

export function createWarningAlert(warning: DriverWarning): Alert {
  switch (warning.kind) {
    case 'area':
      return createAreaAlert(warning);
    case 'train':
      return createTrainAlert(warning);
    case 'tunnel_overdue':
      return createTunnelOverdueAlert();
  }
}

export function createEntryAlert(
  { id, area, isActive }: AreaEntry,
  { status }: TrainOccupancy
): Alert {
  const isInTunnel = status === 'in_tunnel' || status === 'overdue_in_tunnel';
  const title = formatMessage(
    isActive && isInTunnel
      ? `driverAlert.${area.kind}.inTunnel`
      : `alarm.kind.${area.kind}_entry`
  );
  return {
    ...ALARM_DEFAULTS,
    id,
    title,
    detail: formatOccupancy(area),
    value: formatMessage('alert.stop'),
    isPast: !isActive,
    speechText: formatMessage('alert.stopSpeech', { title }),
  };
}
