import { expect, test } from 'vitest';

import { instantSchema, MAX_NAME_LENGTH, nameSchema } from './fields.ts';

test('an instant may omit its seconds', () => {
  expect(instantSchema.parse('2027-02-01T08:00+08:00')).toBe(
    '2027-02-01T00:00:00.000Z'
  );
});

test('the year limit of an instant applies in UTC', () => {
  expect(instantSchema.safeParse('1970-01-01T00:00:00+08:00').success).toBe(
    false
  );
});

test('the length limit of a name applies after normalization', () => {
  const name = '\u0958'.repeat(MAX_NAME_LENGTH);
  expect(nameSchema.safeParse(name).success).toBe(false);
});
