import { sumBy } from 'es-toolkit/math';

export const TEXT_LINE_HEIGHT_RATIO = 1.35;

/** The space that the form leaves for the order text on an A4 page. */
const TEXT_BOX_WIDTH_PT = 490;
const TEXT_BOX_HEIGHT_PT = 390;

const FONT_SIZES_PT = [14, 13, 12, 11, 10, 9];
const MIN_FONT_SIZE_PT = 8;

/** CJK scripts and emoji, which are one em wide. */
const WIDE_CHARACTER = /[\u{2e80}-\u{10ffff}]/u;
const UPPERCASE_LETTER = /\p{Lu}/u;
/** Averages that include the space lost at the end of a wrapped line. */
const UPPERCASE_WIDTH_EM = 0.72;
const DEFAULT_WIDTH_EM = 0.54;

function estimateWidthEm(character: string): number {
  if (WIDE_CHARACTER.test(character)) return 1;
  return UPPERCASE_LETTER.test(character)
    ? UPPERCASE_WIDTH_EM
    : DEFAULT_WIDTH_EM;
}

/**
 * The largest font size at which `text` fits on one page. It is an estimate,
 * because the print services run no script that could measure the text.
 */
export function fitFontSizePt(text: string): number {
  const paragraphWidthsEm = text
    .split('\n')
    .map((paragraph) => sumBy([...paragraph], estimateWidthEm));
  const fittingSizePt = FONT_SIZES_PT.find((sizePt) => {
    const lineCount = sumBy(paragraphWidthsEm, (widthEm) =>
      Math.max(1, Math.ceil((widthEm * sizePt) / TEXT_BOX_WIDTH_PT))
    );
    return lineCount * sizePt * TEXT_LINE_HEIGHT_RATIO <= TEXT_BOX_HEIGHT_PT;
  });
  return fittingSizePt ?? MIN_FONT_SIZE_PT;
}
