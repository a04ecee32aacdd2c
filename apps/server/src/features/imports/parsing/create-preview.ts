import type { ImportPreview } from '@railhead/contracts';
import { at, range } from 'es-toolkit';

import { UnreadableFileError } from './file-errors.ts';
import {
  createFileError,
  type ParsedSheet,
  type ParseOptions,
  parseSheet,
} from './parse-sheet.ts';
import { readSheets } from './read-sheets.ts';
import { MAX_CHOICE_COUNT, type Sheet } from './sheet.ts';

const MAX_REPORTED_ERROR_COUNT = 100;

export interface ImportJob extends ParseOptions {
  readonly content: Uint8Array;
}

function selectSheet(sheets: readonly Sheet[], choiceIndex?: number): Sheet {
  const index = sheets.length === 1 ? 0 : choiceIndex;
  const sheet = index === undefined ? undefined : sheets[index];
  if (sheet) return sheet;
  const advice =
    sheets.length > MAX_CHOICE_COUNT
      ? 'Export only the one to import.'
      : 'Choose the one to import.';
  const kind =
    sheets[0]?.rowLabel === 'Point' ? 'separate lines' : 'matching sheets';
  throw new UnreadableFileError(
    `The file holds ${sheets.length} ${kind}. ${advice}`
  );
}

function sampleRows<Row>(rows: Row[], sampleSize = rows.length): Row[] {
  if (rows.length <= sampleSize) return rows;
  const step = (rows.length - 1) / (sampleSize - 1);
  return at(
    rows,
    range(sampleSize).map((index) => Math.round(index * step))
  );
}

/** Throws `FileLimitError`. Every other fault of the file is listed in `errors`. */
export async function createPreview(job: ImportJob): Promise<ImportPreview> {
  let sheets: Sheet[] = [];
  let parsed: ParsedSheet;
  try {
    sheets = await readSheets(job.content, job.table);
    parsed = parseSheet(selectSheet(sheets, job.choiceIndex), job);
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    const errors = [createFileError(error.message)];
    parsed = { rows: [], errors, isMeasured: false };
  }

  const hasChoices = sheets.length > 1 && sheets.length <= MAX_CHOICE_COUNT;
  return {
    rows: sampleRows(parsed.rows, job.sampleSize),
    rowCount: parsed.rows.length,
    errors: parsed.errors.slice(0, MAX_REPORTED_ERROR_COUNT),
    errorCount: parsed.errors.length,
    choices: (hasChoices ? sheets : []).map(({ name, rows }) => ({
      name,
      rowCount: rows.length - 1,
    })),
    isMeasured: parsed.isMeasured,
  };
}
