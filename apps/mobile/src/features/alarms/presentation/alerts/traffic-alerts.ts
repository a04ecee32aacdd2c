import {
  type AreaWarning,
  type ClosingPair,
  formatChainage,
  type LineOccupancy,
  listAreaWarnings,
  listClosingPairs,
  type TrainOccupancy,
} from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';

import { formatMessage } from '@/core/i18n/format-message';
import {
  formatDistance,
  formatOccupancy,
  joinDetails,
} from '@/core/i18n/format-quantity';

import type { Alert } from '../../domain/alert';

function createClosingAlert({
  lower,
  upper,
  level,
  distanceM,
}: ClosingPair): Alert {
  const title = formatMessage(
    lower.isEstimated || upper.isEstimated
      ? 'dispatcherAlert.closingEstimated'
      : 'dispatcherAlert.closing',
    { code: lower.code, otherCode: upper.code }
  );
  return {
    id: `closing:${lower.id}:${upper.id}`,
    level: 'warning',
    tone: level === 'alarm' ? 'danger' : 'warning',
    title,
    detail: joinDetails(
      formatChainage(lower.position.km),
      formatChainage(upper.position.km)
    ),
    value: formatDistance(distanceM),
    speechText: title,
    path: `/diagram?trainId=${lower.id}`,
  };
}

function createApproachAlert({
  train,
  area,
  distanceM,
}: AreaWarning & { readonly train: TrainOccupancy }): Alert {
  const title = formatMessage('dispatcherAlert.workSite', { code: train.code });
  return {
    id: `approach:${train.id}:${area.id}`,
    level: 'warning',
    tone: 'warning',
    title,
    detail: formatOccupancy(area),
    value: formatDistance(distanceM),
    speechText: title,
    path: `/diagram?trainId=${train.id}`,
  };
}

/** The dispatcher's derived warnings: closing trains, then trains nearing a work site. */
export function listTrafficAlerts(line: LineOccupancy): Alert[] {
  const areas = line.areas.filter(({ kind }) => kind === 'work_site');
  const approaches = line.trains
    .filter((train) => train.position.velocityKmh !== 0)
    .flatMap((train) =>
      listAreaWarnings(train, { ...line, areas }).map((warning) => ({
        ...warning,
        train,
      }))
    )
    .filter(
      ({ level, relation }) => level === 'warning' && relation === 'ahead'
    );
  return [
    ...sortBy(listClosingPairs(line.trains), ['distanceM']).map(
      createClosingAlert
    ),
    ...sortBy(approaches, ['distanceM']).map(createApproachAlert),
  ];
}
