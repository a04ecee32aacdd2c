/** A file with more sheets or separate lines is refused. */
export const MAX_CHOICE_COUNT = 100;

export interface SheetRow {
  /** Counted from 1 in the file, empty rows included. */
  readonly number: number;
  readonly cells: readonly string[];
}

/** The form that every file format is read into: its non-empty rows, as text. */
export interface Sheet {
  readonly name: string;
  /** What a message calls one of `rows`. */
  readonly rowLabel: 'Row' | 'Point';
  readonly rows: readonly SheetRow[];
  /** An unquoted decimal comma splits a value of this sheet in two. */
  readonly isCommaSeparated?: boolean;
}

export function hasContent({ cells }: SheetRow): boolean {
  return cells.some((cell) => cell !== '');
}
