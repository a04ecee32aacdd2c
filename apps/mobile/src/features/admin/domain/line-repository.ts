import type {
  ImportPreview,
  ImportQuery,
  Line,
  LineDetails,
  LineSummary,
  Page,
  RowPath,
  TablePath,
  UpdateLine,
} from '@railhead/contracts';
import type { TableRow } from '@railhead/domain';

import type { LocalFile } from '@/core/adapters/files';
import type { AppResult } from '@/core/errors/app-error';

export interface TableContent {
  readonly line: LineSummary;
  readonly rows: readonly TableRow[];
}

export interface ImportUpload {
  readonly path: TablePath;
  readonly file: LocalFile;
  readonly options: ImportQuery;
  /** Receives the uploaded fraction of the file, from 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

export interface LineRepository {
  listLines(cursor?: string): AppResult<Page<LineSummary>>;
  getLine(id: string): AppResult<LineSummary>;
  createLine(details: LineDetails, idempotencyKey: string): AppResult<Line>;
  updateLine(id: string, changes: UpdateLine): AppResult<LineSummary>;
  deleteLine(id: string, idempotencyKey: string): AppResult<unknown>;

  getTable(path: TablePath): AppResult<TableContent>;
  /** Adds `row`, or replaces the row that `path.rowKey` names. */
  saveRow(
    path: TablePath | RowPath,
    row: TableRow,
    idempotencyKey: string
  ): AppResult<LineSummary>;
  /** Deletes the row that `path.rowKey` names, or else every row. */
  deleteRows(
    path: TablePath | RowPath,
    idempotencyKey: string
  ): AppResult<LineSummary>;

  previewImport(upload: ImportUpload): AppResult<ImportPreview>;
  applyImport(upload: ImportUpload): AppResult<LineSummary>;
  exportTable(path: TablePath): AppResult<string>;
}
