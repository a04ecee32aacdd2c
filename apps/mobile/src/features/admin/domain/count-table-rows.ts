import type { LineSummary } from '@railhead/contracts';
import type { LineTable } from '@railhead/domain';

export function countTableRows(line: LineSummary, table: LineTable): number {
  return table === 'alignment' ? line.alignmentPointCount : line[table].length;
}
