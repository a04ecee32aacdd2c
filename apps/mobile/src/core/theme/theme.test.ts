import { sum } from 'es-toolkit/math';

import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return sum(
    [0.2126, 0.7152, 0.0722].map((weight, index) => {
      const value =
        parseInt(color.slice(2 * index + 1, 2 * index + 3), 16) / 255;
      const linearValue =
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
      return weight * linearValue;
    })
  );
}

function getContrast(foreground: string, background: string): number {
  const ratio =
    (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_themeName, { colors, tones }) => {
  describe.each(['background', 'surface', 'raised', 'canvas'] as const)(
    'on %s',
    (name) => {
      test.each([['body', colors] as const, ...Object.entries(tones)])(
        '%s text meets WCAG AA',
        (_toneName, { text }) => {
          expect(getContrast(text, colors[name])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST
          );
        }
      );
    }
  );

  describe.each(Object.entries(tones))('%s tone', (_toneName, tone) => {
    test('text on its tint meets WCAG AA', () => {
      expect(getContrast(tone.text, tone.tint)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST
      );
    });

    test('text on its solid colour meets WCAG AA', () => {
      expect(getContrast(tone.onSolid, tone.solid)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST
      );
    });
  });

  test.each([
    ['track', colors.track],
    ['train', tones.live.solid],
    ['zone', tones.danger.solid],
  ])('a %s on the canvas meets WCAG AA', (_graphicName, color) => {
    expect(getContrast(color, colors.canvas)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST
    );
  });
});
