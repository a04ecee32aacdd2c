import type { AlignmentPoint, ChainageRange } from '../common/index.ts';

export const LINE_TABLES = [
  'alignment',
  'stations',
  'gradients',
  'tunnels',
] as const;
export type LineTable = (typeof LINE_TABLES)[number];

export const MAX_TABLE_ROW_COUNT = 200_000;
/** Fewer points locate no train. They are stored only while they are entered singly. */
export const MIN_ALIGNMENT_POINT_COUNT = 2;

export interface StationRow {
  readonly name: string;
  readonly km: number;
}

interface RowIdentity {
  /** Absent from a row that is not stored yet, and from alignment points. */
  readonly id?: string;
}

interface RowsByTable {
  readonly alignment: RowIdentity & AlignmentPoint;
  readonly stations: RowIdentity & StationRow;
  readonly gradients: RowIdentity &
    ChainageRange & { readonly permille: number };
  readonly tunnels: RowIdentity &
    ChainageRange & { readonly name: string | null };
}

export type TableRow<Table extends LineTable = LineTable> = RowsByTable[Table];

/** The chainage that a table is sorted by. */
export function getRowKm(row: TableRow): number {
  return 'km' in row ? row.km : row.fromKm;
}

/** Identifies a stored row: its id, or the km of an alignment point. */
export function getRowKey(row: TableRow): string {
  return row.id ?? String(getRowKm(row));
}
