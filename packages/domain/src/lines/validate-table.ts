import {
  type AlignmentPoint,
  type ChainageRange,
  containsChainage,
  formatChainage,
  formatChainageRange,
  getLineRange,
  type LineExtent,
  measureOffsetM,
} from '../common/index.ts';
import type { LineTable, StationRow, TableRow } from './line-tables.ts';

export interface RowViolation {
  readonly rowIndex: number;
  readonly field: string;
  /** Fit to show to the user. */
  readonly message: string;
}

function findRowsOutsideLine(
  rows: readonly TableRow[],
  line: LineExtent
): RowViolation[] {
  const lineRange = getLineRange(line);
  return rows.flatMap((row, rowIndex) => {
    const chainages: Record<string, number> =
      'km' in row ? { km: row.km } : { fromKm: row.fromKm, toKm: row.toKm };
    return Object.entries(chainages)
      .filter(([, km]) => !containsChainage(lineRange, km))
      .map(([field, km]) => ({
        rowIndex,
        field,
        // K notation rounds to the metre, which could hide the difference.
        message: `Chainage ${km} km is outside the line, which runs from ${line.startKm} to ${line.endKm} km.`,
      }));
  });
}

function validateAlignment(points: readonly AlignmentPoint[]): RowViolation[] {
  return points.flatMap(({ km }, rowIndex) => {
    const previous = points[rowIndex - 1];
    if (!previous || measureOffsetM(previous.km, km) > 0) return [];
    const message = `The chainage must increase along the alignment, but ${km} km follows ${previous.km} km.`;
    return { rowIndex, field: 'km', message };
  });
}

function findRepeatedStations(stations: readonly StationRow[]): RowViolation[] {
  const seenKeys = new Set<string>();
  return stations.flatMap(({ name, km }, rowIndex) => {
    const key = `${km} ${name}`;
    const isRepeated = seenKeys.has(key);
    seenKeys.add(key);
    if (!isRepeated) return [];
    const message = `${name} at ${formatChainage(km)} is listed twice.`;
    return { rowIndex, field: 'name', message };
  });
}

function hasLength({ fromKm, toKm }: ChainageRange): boolean {
  return measureOffsetM(fromKm, toKm) > 0;
}

function findEmptyRanges(ranges: readonly ChainageRange[]): RowViolation[] {
  return ranges.flatMap((range, rowIndex) => {
    if (hasLength(range)) return [];
    const message = `The end (${range.toKm} km) must be greater than the start (${range.fromKm} km).`;
    return { rowIndex, field: 'toKm', message };
  });
}

/** Ranges may share an end point. An overlap is reported on the later of its two rows. */
function findOverlaps(ranges: readonly ChainageRange[]): RowViolation[] {
  const [first, ...others] = ranges
    .map(({ fromKm, toKm }, rowIndex) => ({ fromKm, toKm, rowIndex }))
    .filter(hasLength)
    .sort((a, b) => a.fromKm - b.fromKm);
  if (!first) return [];

  const violations: RowViolation[] = [];
  let furthest = first;
  for (const range of others) {
    if (measureOffsetM(furthest.toKm, range.fromKm) < 0) {
      violations.push({
        rowIndex: Math.max(range.rowIndex, furthest.rowIndex),
        field: range.rowIndex > furthest.rowIndex ? 'fromKm' : 'toKm',
        message: `The gradient segments ${formatChainageRange(furthest)} and ${formatChainageRange(range)} overlap.`,
      });
    }
    if (range.toKm > furthest.toKm) furthest = range;
  }
  return violations;
}

const VALIDATORS: {
  [Table in LineTable]: (rows: readonly TableRow<Table>[]) => RowViolation[];
} = {
  alignment: validateAlignment,
  stations: findRepeatedStations,
  gradients: (rows) => [...findEmptyRanges(rows), ...findOverlaps(rows)],
  tunnels: findEmptyRanges,
};

/** Checks the rows of `table` against each other and against the extent of `line`. */
export function validateTable<Table extends LineTable>(
  table: Table,
  rows: readonly TableRow<Table>[],
  line: LineExtent
): RowViolation[] {
  return [...findRowsOutsideLine(rows, line), ...VALIDATORS[table](rows)].sort(
    (a, b) => a.rowIndex - b.rowIndex
  );
}
