/** Papa Parse's default pattern misses a formula that contains a line break. */
export const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;

/** Removes the apostrophe that an export adds to a formula. */
export function unescapeFormula(text: string): string {
  const isEscaped = text.startsWith("'") && FORMULA_PREFIX.test(text.slice(1));
  return isEscaped ? text.slice(1) : text;
}
