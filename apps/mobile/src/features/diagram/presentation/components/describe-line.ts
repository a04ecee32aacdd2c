import { formatChainageRange, getLineRange } from '@railhead/domain';

import { formatMessage } from '@/core/i18n/format-message';

import type { LineDrawing } from './canvas/line-layers';

/** The text equivalent of the fixed part of a diagram. */
export function describeLine(line: LineDrawing): string {
  return formatMessage('diagram.description', {
    range: formatChainageRange(getLineRange(line)),
    stationCount: line.stations.length,
    tunnelCount: line.tunnels.length,
  });
}
