import {
  createPageSchema,
  type ImportPreview,
  importPreviewSchema,
  type Line,
  type LineDetails,
  lineSchema,
  type LineSummary,
  lineSummarySchema,
  type Page,
  type RowPath,
  type TablePath,
  type UpdateLine,
} from '@railhead/contracts';
import type { TableRow } from '@railhead/domain';
import { okAsync } from 'neverthrow';
import { z } from 'zod';

import type { UploadEncoder } from '@/core/adapters/files';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type {
  ImportUpload,
  LineRepository,
  TableContent,
} from '../domain/line-repository';
import { encodeUpload } from './encode-upload';

/** Enough points to draw the shape of an alignment in a preview. */
const ALIGNMENT_SAMPLE_SIZE = 1000;

const linePageSchema = createPageSchema(lineSummarySchema);

function formatRowsPath(path: TablePath | RowPath): string {
  const tablePath = `/lines/${path.id}/tables/${path.table}`;
  return 'rowKey' in path ? `${tablePath}/${path.rowKey}` : tablePath;
}

export class HttpLineRepository implements LineRepository {
  constructor(
    private readonly api: ApiClient,
    private readonly encoder: UploadEncoder
  ) {}

  listLines(cursor?: string): AppResult<Page<LineSummary>> {
    return this.api.getJson('/lines', linePageSchema, { cursor });
  }

  getLine(id: string): AppResult<LineSummary> {
    return this.api.getJson(`/lines/${id}/summary`, lineSummarySchema);
  }

  createLine(body: LineDetails, idempotencyKey: string): AppResult<Line> {
    return this.api.sendRequest({
      method: 'POST',
      path: '/lines',
      body,
      idempotencyKey,
      responseSchema: lineSchema,
    });
  }

  updateLine(id: string, body: UpdateLine): AppResult<LineSummary> {
    return this.api.sendRequest({
      method: 'PATCH',
      path: `/lines/${id}`,
      body,
      responseSchema: lineSummarySchema,
    });
  }

  deleteLine(id: string, idempotencyKey: string): AppResult<unknown> {
    return this.api.sendRequest({
      method: 'DELETE',
      path: `/lines/${id}`,
      idempotencyKey,
      responseSchema: z.unknown(),
    });
  }

  getTable({ id, table }: TablePath): AppResult<TableContent> {
    return this.getLine(id).andThen((line) =>
      table === 'alignment'
        ? this.getAlignment(id).map((rows) => ({ line, rows }))
        : okAsync({ line, rows: line[table] })
    );
  }

  saveRow(
    path: TablePath | RowPath,
    body: TableRow,
    idempotencyKey: string
  ): AppResult<LineSummary> {
    return this.api.sendRequest({
      method: 'rowKey' in path ? 'PUT' : 'POST',
      path: formatRowsPath(path),
      body,
      idempotencyKey,
      responseSchema: lineSummarySchema,
    });
  }

  deleteRows(
    path: TablePath | RowPath,
    idempotencyKey: string
  ): AppResult<LineSummary> {
    return this.api.sendRequest({
      method: 'DELETE',
      path: formatRowsPath(path),
      idempotencyKey,
      responseSchema: lineSummarySchema,
    });
  }

  previewImport(upload: ImportUpload): AppResult<ImportPreview> {
    const { id, table } = upload.path;
    const sampleSize =
      table === 'alignment' ? ALIGNMENT_SAMPLE_SIZE : undefined;
    return this.sendUpload(upload, {
      path: `/lines/${id}/imports/${table}/preview`,
      params: { ...upload.options, sampleSize },
      responseSchema: importPreviewSchema,
    });
  }

  applyImport(upload: ImportUpload): AppResult<LineSummary> {
    return this.sendUpload(upload, {
      path: `/lines/${upload.path.id}/imports/${upload.path.table}`,
      params: upload.options,
      responseSchema: lineSummarySchema,
    });
  }

  exportTable({ id, table }: TablePath): AppResult<string> {
    return this.api.sendRequest({
      method: 'GET',
      path: `/lines/${id}/exports/${table}`,
      timeout: TRANSFER_TIMEOUT_MS,
      responseType: 'text',
      responseSchema: z.string(),
    });
  }

  private getAlignment(id: string): AppResult<readonly TableRow[]> {
    return this.api
      .sendRequest({
        method: 'GET',
        path: `/lines/${id}`,
        timeout: TRANSFER_TIMEOUT_MS,
        responseSchema: lineSchema,
      })
      .map(({ alignment }) => alignment);
  }

  private sendUpload<Body>(
    { file, onProgress }: ImportUpload,
    request: { path: string; params: object; responseSchema: z.ZodType<Body> }
  ): AppResult<Body> {
    onProgress(0);
    return encodeUpload(this.encoder, file).andThen((body) =>
      this.api.sendRequest({
        ...request,
        method: 'POST',
        body,
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      })
    );
  }
}
