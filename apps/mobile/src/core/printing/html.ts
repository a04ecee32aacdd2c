import { escape } from 'es-toolkit/string';

/** Markup that {@link renderHtml} inserts unescaped. Never construct it from user text. */
export class HtmlFragment {
  constructor(readonly markup: string) {}
}

type HtmlValue =
  | HtmlFragment
  | string
  | number
  | false
  | null
  | undefined
  | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof HtmlFragment) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'object') return value.map(renderValue).join('');
  return escape(String(value));
}

/** A template tag that escapes each value, joins arrays, and omits `false` and nullish values. */
export function renderHtml(
  literals: TemplateStringsArray,
  ...values: readonly HtmlValue[]
): HtmlFragment {
  return new HtmlFragment(
    literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join('')
  );
}
