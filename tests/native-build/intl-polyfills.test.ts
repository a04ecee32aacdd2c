import { formatInTimeZone } from '@railhead/domain';
import { expect, test, vi } from 'vitest';

import { formatMessage } from '../../apps/mobile/src/core/i18n/format-message.ts';

const INSTANT = '2027-07-01T12:00:00Z';

/** Like Hermes on a Chinese iPhone, whose `formatToParts` mislabels names. */
class HermesDateTimeFormat extends Intl.DateTimeFormat {
  constructor(locale = 'zh-CN', options = {}) {
    super(locale, options);
  }

  formatToParts(date) {
    return super.formatToParts(date).filter(({ value }) => /^\d+$/.test(value));
  }
}

const { Collator, NumberFormat, getCanonicalLocales } = Intl;
vi.stubGlobal('Intl', {
  Collator,
  DateTimeFormat: HermesDateTimeFormat,
  NumberFormat,
  getCanonicalLocales,
});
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

test('the names of days and months do not depend on the device', () => {
  expect(formatInTimeZone(INSTANT, 'Asia/Shanghai', 'EEE d MMM')).toBe(
    'Thu 1 Jul'
  );
});

test.each([
  [1, '1\u00a0person'],
  [2, '2\u00a0people'],
])('a count of %i selects the plural form "%s"', (count, expected) => {
  expect(formatMessage('quantity.people', { count })).toBe(expected);
});
