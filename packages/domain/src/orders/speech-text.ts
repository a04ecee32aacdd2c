const CHAINAGE_RANGE_DASH =
  /(\+\s*\d{3}(?:\.\d+)?)\s*[-–—~]\s*(?=(?:d?km?\s*)?\d+\s*\+)/gi;
const CHAINAGE = /\b(?:d?km?\s*)?(\d+)\s*\+\s*(\d{3}(?:\.\d+)?)/gi;

/** Applied in sequence, so `km/h` precedes `km`. */
const UNIT_EXPANSIONS: readonly (readonly [RegExp, string])[] = [
  [/\s*km\s*\/\s*h\b/gi, ' kilometres per hour'],
  [/(\d)\s*km\b/gi, '$1 kilometres'],
  [/(\d)\s*m\b/g, '$1 metres'],
  [/(\d)\s*min\b/g, '$1 minutes'],
  [/\s*‰/g, ' per mille'],
];

/** Spells out the chainages and units that a speech synthesizer would misread. */
export function expandSpeechText(text: string): string {
  const withChainages = text
    .normalize('NFKC')
    .replace(CHAINAGE_RANGE_DASH, '$1 to ')
    .replace(
      CHAINAGE,
      (_match, kilometres: string, metres: string) =>
        `kilometre ${Number(kilometres)} plus ${Number(metres)}`
    );
  return UNIT_EXPANSIONS.reduce(
    (expanded, [pattern, words]) => expanded.replace(pattern, words),
    withChainages
  );
}
