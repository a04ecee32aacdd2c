import {
  containsChainage,
  getLineRange,
  type LineExtent,
  M_PER_KM,
  parseChainage,
} from '@railhead/domain';

import { unescapeFormula } from '../../../core/http/csv-formula.ts';
import { quoteText } from './file-errors.ts';
import type { Column } from './find-header.ts';

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** Either a decimal fraction or an integer with a thousands separator. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
const MAX_DEGREES = 360;

type CellResult =
  { readonly value: string | number } | { readonly error: string };

type CellParser = (text: string) => CellResult;

function parseDecimal(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/^[−–]/, '-')
    .replace(',', '.')
    .trim();
  return DECIMAL_NUMBER.test(normalizedText) ? Number(normalizedText) : null;
}

function refuseCell(text: string, expected: string): CellResult {
  return {
    error:
      text === ''
        ? `The cell is empty. Enter ${expected}.`
        : `${quoteText(text)} is not ${expected}.`,
  };
}

function parseTextCell(text: string): CellResult {
  return { value: unescapeFormula(text).replace(/[\t\r\n]+/g, ' ') };
}

function parsePermilleCell(text: string): CellResult {
  const value = parseDecimal(text.replace(/‰$/, ''));
  if (value === null) return refuseCell(text, 'a gradient in ‰ such as -12.5');
  return { value };
}

function parseDegreesCell(text: string): CellResult {
  const value = parseDecimal(text.replace(/°$/, ''));
  if (value === null)
    return refuseCell(text, 'a number of degrees such as 45.7785');
  if (Math.abs(value) <= MAX_DEGREES) return { value };
  return {
    error: `${value} looks like a projected coordinate in metres. Convert the file to WGS84 latitude and longitude in degrees.`,
  };
}

function parseChainageCell(text: string, unitsPerKm: number): CellResult {
  const value = parseDecimal(text);
  if (value !== null) return { value: value / unitsPerKm };
  const result = parseChainage(text);
  if (result.ok) return { value: result.km };
  if (result.error !== 'metre_digits')
    return refuseCell(text, 'a chainage such as 12.35 or K12+350');
  return {
    error: `${quoteText(text)} is ambiguous: the metres need three digits, as in K12+035 or K12+350.`,
  };
}

/**
 * `1,234` is ambiguous when 1234 also lies on the line, unless another cell of
 * the column shows that the comma is decimal. A point is decimal unless the
 * column also has commas.
 */
function createChainageParser(
  column: Column,
  cells: readonly string[],
  line: LineExtent
): CellParser {
  const unitsPerKm = column.isInMetres ? M_PER_KM : 1;
  const hasTwoReadings = (text: string): boolean =>
    GROUPED_NUMBER.test(text) &&
    containsChainage(
      getLineRange(line),
      Number(text.replace(/[.,]/, '')) / unitsPerKm
    );
  const hasCommas = cells.some((text) => text.includes(','));
  const unprovenSeparators = (hasCommas ? [',', '.'] : []).filter(
    (separator) =>
      !cells.some((text) => text.includes(separator) && !hasTwoReadings(text))
  );

  return (text) => {
    const isAmbiguous =
      unprovenSeparators.some((separator) => text.includes(separator)) &&
      hasTwoReadings(text);
    if (!isAmbiguous) return parseChainageCell(text, unitsPerKm);
    return {
      error: `"${text}" is ambiguous: the separator could mark decimals or thousands. Remove thousands separators, or write the chainage as K12+350.`,
    };
  };
}

/** @param cells Every cell of `column` below the header. */
export function createCellParser(
  column: Column,
  cells: readonly string[],
  line: LineExtent
): CellParser {
  switch (column.definition.type) {
    case 'text':
      return parseTextCell;
    case 'permille':
      return parsePermilleCell;
    case 'degrees':
      return parseDegreesCell;
    case 'chainage':
      return createChainageParser(column, cells, line);
  }
}
