import { formatChainage, parseChainage, toMillimetres } from '@railhead/domain';
import { err, ok, type Result } from 'neverthrow';

import type { MessageId } from '../i18n/format-message';

const DECIMAL_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** `1,500` can mean 1500 or 1.5. */
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Converts between a form's number and the text that the user edits. */
export interface NumberCodec {
  readonly parseText: (text: string) => Result<number, MessageId>;
  readonly formatValue: (value: number) => string;
}

export const decimalCodec: NumberCodec = {
  formatValue: String,
  parseText: (text) => {
    const normalizedText = text.normalize('NFKC').trim().replace('−', '-');
    if (AMBIGUOUS_COMMA.test(normalizedText))
      return err('form.ambiguousNumber');
    const decimalText = normalizedText.replace(',', '.');
    return DECIMAL_NUMBER.test(decimalText)
      ? ok(Number(decimalText))
      : err('form.invalidNumber');
  },
};

export const chainageCodec: NumberCodec = {
  // `K12+350` would hide the fraction of a metre in a surveyed value.
  formatValue: (km) =>
    toMillimetres(km) % 1000 === 0 ? formatChainage(km) : String(km),
  parseText: (text) => {
    const result = parseChainage(text);
    return result.ok ? ok(result.km) : err(`form.chainage.${result.error}`);
  },
};
