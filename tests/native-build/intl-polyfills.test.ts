import { formatInTimeZone } from '@railhead/domain';
import { expect, test, vi } from 'vitest';

import { formatMessage } from '../../apps/mobile/src/core/i18n/format-message.ts';

const INSTANT = '2027-07-01T12:00:00Z';
const timeZones = Intl.supportedValuesOf('timeZone');

// The parts of `Intl` that Hermes provides and the polyfills do not replace.
const { Collator, NumberFormat, getCanonicalLocales } = Intl;
vi.stubGlobal('Intl', { Collator, NumberFormat, getCanonicalLocales });
await import('../../apps/mobile/src/platform/native/intl-polyfills.ts');

test.each([
  ['UTC', '12:00'],
  ['Asia/Shanghai', '20:00'],
  ['Asia/Kathmandu', '17:45'],
  ['Europe/London', '13:00'],
  ['America/St_Johns', '09:30'],
])('noon UTC in July is formatted in %s as %s', (timeZone, expected) => {
  expect(formatInTimeZone(INSTANT, timeZone, 'HH:mm')).toBe(expected);
});

test('every time zone that the server accepts can be formatted', () => {
  for (const timeZone of timeZones) {
    expect(() => formatInTimeZone(INSTANT, timeZone, 'HH:mm')).not.toThrow();
  }
});

test.each([
  [1, '1 person'],
  [2, '2 people'],
])('a count of %i selects the plural form "%s"', (count, expected) => {
  expect(formatMessage('quantity.people', { count })).toBe(expected);
});
