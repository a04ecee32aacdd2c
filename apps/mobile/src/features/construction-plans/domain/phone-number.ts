import { maxBy } from 'es-toolkit/array';

const DIGIT_SEQUENCE = /\+?\d(?:[ ().-]{0,2}\d){4,}/g;

/** The longest sequence of at least five digits in free text, without its separators. */
export function extractPhoneNumber(contact: string): string | undefined {
  const sequences = contact.normalize('NFKC').match(DIGIT_SEQUENCE) ?? [];
  const numbers = sequences.map((text) => text.replace(/[^+\d]/g, ''));
  return maxBy(numbers, (number) => number.length);
}
