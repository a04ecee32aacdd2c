import { type LineOccupancy, resolveLineOccupancy } from '@railhead/domain';

import type { LiveLine } from '@/core/live-line/line-replica';

export function resolveLiveOccupancy(
  liveLine: LiveLine,
  nowMs: number
): LineOccupancy {
  const { line, positions } = liveLine;
  return resolveLineOccupancy(
    { ...liveLine, tunnels: line.tunnels, positions: Object.values(positions) },
    nowMs
  );
}
