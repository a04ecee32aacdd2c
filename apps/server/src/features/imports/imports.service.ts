import { Injectable, type StreamableFile } from '@nestjs/common';
import type {
  ImportPreview,
  ImportPreviewQuery,
  LineSummary,
  TablePath,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { ValidationError } from '../../core/errors/request-error.ts';
import { createCsvFile, type CsvRow } from '../../core/http/csv.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { LineReader } from '../lines/line-reader.ts';
import { LineTablesService } from '../lines/line-tables.service.ts';
import { ImportParser } from './import-parser.ts';
import { TABLE_COLUMNS } from './table-columns.ts';

interface Upload extends ImportPreviewQuery {
  readonly content: Uint8Array;
}

@Injectable()
export class ImportsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly lineReader: LineReader,
    private readonly tables: LineTablesService,
    private readonly parser: ImportParser
  ) {}

  async previewImport(
    { id, table }: TablePath,
    upload: Upload
  ): Promise<ImportPreview> {
    const { startKm, endKm } = await this.lineReader.getLine(this.manager, id);
    return this.parser.parseFile({
      ...upload,
      table,
      line: { startKm, endKm },
    });
  }

  /** Replaces the table with every row of the file, or changes nothing. */
  async applyImport(
    request: WriteRequest,
    path: TablePath,
    upload: Omit<Upload, 'sampleSize'>
  ): Promise<LineSummary> {
    const { rows, errors } = await this.previewImport(path, upload);
    const [error] = errors;
    if (error)
      throw new ValidationError(`Nothing was imported. ${error.message}`);
    return this.tables.replaceRows(request, path, rows);
  }

  async exportTable({ id, table }: TablePath): Promise<StreamableFile> {
    const line = await this.lineReader.getLine(this.manager, id);
    const columns = TABLE_COLUMNS[table];
    const records: readonly Record<string, CsvRow[number]>[] = line[table];
    return createCsvFile(`${line.name}-${table}.csv`, [
      columns.map(({ header }) => header),
      ...records.map((record) =>
        columns.map(({ field }) => record[field] ?? null)
      ),
    ]);
  }
}
