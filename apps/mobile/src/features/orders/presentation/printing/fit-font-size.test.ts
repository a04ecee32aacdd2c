import { fitFontSizePt } from './fit-font-size';

test('a short text has the largest size', () => {
  expect(fitFontSizePt('Stop before K9+800.')).toBe(14);
});

test('Chinese text is smaller than Latin text of the same length', () => {
  expect(fitFontSizePt('限'.repeat(2000))).toBeLessThan(
    fitFontSizePt('a'.repeat(2000))
  );
});

test('line breaks count towards the height', () => {
  expect(fitFontSizePt('a\n'.repeat(25))).toBeLessThan(14);
});

test('a text that cannot fit has the minimum size', () => {
  expect(fitFontSizePt('限'.repeat(4000))).toBe(8);
});
