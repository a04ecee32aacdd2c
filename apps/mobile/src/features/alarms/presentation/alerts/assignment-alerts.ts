import type { Train } from '@railhead/contracts';

import { formatMessage } from '@/core/i18n/format-message';

import type { Alert } from '../../domain/alert';
import { REMINDER_INTERVAL_MS } from './alarm-alert';

function createAssignmentAlert(
  previousTrain: Train,
  train: Train | undefined
): Alert {
  const title = formatMessage('driverAlert.unassigned', {
    code: previousTrain.code,
  });
  const detail = train
    ? formatMessage('driverAlert.reassignedDetail', { code: train.code })
    : formatMessage('driverAlert.unassignedDetail');
  return {
    id: `assignment:${previousTrain.id}`,
    level: 'warning',
    tone: 'warning',
    title,
    detail,
    speechText: `${title}. ${detail}`,
    repeatIntervalMs: REMINDER_INTERVAL_MS,
    isPast: true,
  };
}

/**
 * The returned function takes the driver's current train. It alerts when the
 * driver loses a train, because that train's warnings and orders then stop.
 */
export function createAssignmentTracker(): (
  train: Train | undefined
) => Alert[] {
  let previousTrain: Train | undefined;
  let alerts: Alert[] = [];

  return (train) => {
    if (train?.id !== previousTrain?.id)
      alerts = previousTrain
        ? [createAssignmentAlert(previousTrain, train)]
        : [];
    previousTrain = train;
    return alerts;
  };
}
