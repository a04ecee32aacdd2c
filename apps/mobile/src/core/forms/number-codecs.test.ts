import * as fc from 'fast-check';

import { chainageCodec, decimalCodec } from './number-codecs';

test.each([
  ['12,5', 12.5],
  [' −4 ', -4],
  ['１４', 14],
  ['0,125', 0.125],
])('"%s" is the number %d', (text, expected) => {
  expect(decimalCodec.parseText(text).value).toBe(expected);
});

test('a comma that could separate thousands is refused', () => {
  expect(decimalCodec.parseText('1,500').error).toBe('form.ambiguousNumber');
});

test('a chainage survives formatting to the millimetre', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), (mm) => {
      const km = mm / 1_000_000;
      expect(chainageCodec.parseText(chainageCodec.formatValue(km)).value).toBe(
        km
      );
    })
  );
});
