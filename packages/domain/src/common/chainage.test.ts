import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatChainage, offsetChainage, parseChainage } from './chainage.ts';

test('formatting carries rounded metres into the kilometre', () => {
  expect(formatChainage(12.9996)).toBe('K13+000');
});

test.each([
  'K12+350',
  'k12 + 350',
  '12+350',
  '12.350',
  '12,35',
  'Ｋ１２＋３５０',
  '１２，３５',
  ' 12.35 km ',
])('parses %s as km 12.35', (text) => {
  expect(parseChainage(text)).toEqual({ ok: true, km: 12.35 });
});

test('parses a design prefix and fractional metres', () => {
  expect(parseChainage('DK12+350.25')).toEqual({ ok: true, km: 12.35025 });
});

test.each([
  ['K12+35', 'metre_digits'],
  ['K12+3500', 'metre_digits'],
  [' ', 'empty'],
  ['12 350', 'invalid'],
  ['1,234.5', 'invalid'],
])('refuses "%s" as %s', (text, error) => {
  expect(parseChainage(text)).toEqual({ ok: false, error });
});

test('parsing inverts formatting for whole metres', () => {
  fc.assert(
    fc.property(fc.nat(20_000_000), (metres) => {
      const km = metres / 1000;
      expect(parseChainage(formatChainage(km))).toEqual({ ok: true, km });
    })
  );
});

test('an offset has no floating-point drift', () => {
  expect(offsetChainage(10.1, 200)).toBe(10.3);
});
