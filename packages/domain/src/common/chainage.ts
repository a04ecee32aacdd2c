const MM_PER_KM = 1_000_000;
const MM_PER_M = 1000;
export const M_PER_KM = 1000;

/** Upper bound of any chainage; longer than every existing railway. */
export const MAX_CHAINAGE_KM = 20_000;

const PLUS_NOTATION = /^(?:[a-z]{0,2}k)?\s*(\d+)\s*\+\s*(\d+)(\.\d+)?$/i;
const DECIMAL_NOTATION = /^(?:[a-z]{0,2}k|km)?\s*(\d+(?:\.\d+)?)\s*(?:km)?$/i;

export type ChainageParseError = 'empty' | 'metre_digits' | 'invalid';

export type ChainageParseResult =
  | { readonly ok: true; readonly km: number }
  | { readonly ok: false; readonly error: ChainageParseError };

/** Chainages are compared as integer millimetres, never as fractional km. */
export function toMillimetres(km: number): number {
  return Math.round(km * MM_PER_KM);
}

export function toKilometres(mm: number): number {
  return mm / MM_PER_KM;
}

/** Rounds `km` to the nearest millimetre. */
export function roundChainage(km: number): number {
  return toKilometres(toMillimetres(km));
}

/** Adds a signed `offsetM` to `km` without floating-point drift. */
export function offsetChainage(km: number, offsetM: number): number {
  return toKilometres(toMillimetres(km) + Math.round(offsetM * MM_PER_M));
}

/** Signed distance: positive when `toKm` is in the up direction. */
export function measureOffsetM(fromKm: number, toKm: number): number {
  return (toMillimetres(toKm) - toMillimetres(fromKm)) / MM_PER_M;
}

/** Formats `km` to the nearest metre, as in `K12+350`. */
export function formatChainage(km: number): string {
  const totalM = Math.round(toMillimetres(km) / MM_PER_M);
  const metres = String(totalM % M_PER_KM).padStart(3, '0');
  return `K${Math.floor(totalM / M_PER_KM)}+${metres}`;
}

/** Parses `K12+350`, `DK12+350.25`, `12,35` and their full-width forms. */
export function parseChainage(text: string): ChainageParseResult {
  const normalizedText = text.normalize('NFKC').trim().replace(/[,。]/, '.');
  if (normalizedText === '') return { ok: false, error: 'empty' };

  const plusMatch = PLUS_NOTATION.exec(normalizedText);
  if (plusMatch) {
    const [, kilometres, metres = '', fraction = ''] = plusMatch;
    if (metres.length !== 3) return { ok: false, error: 'metre_digits' };
    const km = offsetChainage(Number(kilometres), Number(metres + fraction));
    return { ok: true, km };
  }

  const decimalMatch = DECIMAL_NOTATION.exec(normalizedText);
  if (!decimalMatch) return { ok: false, error: 'invalid' };
  return { ok: true, km: roundChainage(Number(decimalMatch[1])) };
}
