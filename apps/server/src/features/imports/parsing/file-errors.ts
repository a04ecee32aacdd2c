import { MAX_TABLE_ROW_COUNT } from '@railhead/domain';

const MAX_QUOTE_LENGTH = 100;

/** The whole file is unusable. The message names the cause for the user. */
export class UnreadableFileError extends Error {}

/** The content of the file exceeds a limit. */
export class FileLimitError extends Error {}

/** Quotes content of the file for a message. */
export function quoteText(text: string): string {
  const suffix = text.length > MAX_QUOTE_LENGTH ? '…' : '';
  return `"${text.slice(0, MAX_QUOTE_LENGTH)}${suffix}"`;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_TABLE_ROW_COUNT) return;
  throw new FileLimitError(
    `The file has more than ${MAX_TABLE_ROW_COUNT.toLocaleString('en')} rows, which is the limit.`
  );
}
