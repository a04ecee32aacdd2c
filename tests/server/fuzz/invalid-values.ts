import * as fc from 'fast-check';

const WRONG_TYPES = [undefined, null, { toString: null }];

const TEXTS = [
  '',
  'a\0b',
  '\ud800',
  `'";\\%_:name$1<b>=`,
  'constructor',
  'x'.repeat(5000),
];

const NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  -1e308,
  'NaN',
];

const DATES = [
  '2027-02-30',
  '0000-01-01',
  '1970-01-01',
  '2200-12-31',
  '9999-12-31',
];

const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '1970-01-01T00:00:00+23:59',
  '2200-12-31T23:59:59-23:59',
  '2027-01-08T24:60:60Z',
];

const UNKNOWN_ID = '3f8a2c1e-5b7d-4e9f-8a6c-0d2b4f6e8a1c';

export const randomValueArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double({ noNaN: true }),
  fc.integer({ min: 0, max: 40 }),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.jsonValue({ maxDepth: 2 })
);

function listValuesOfType(schema, recordIds) {
  if (schema.anyOf)
    return schema.anyOf.flatMap((option) =>
      listValuesOfType(option, recordIds)
    );
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (schema.format === 'uuid') return ['a\0b', UNKNOWN_ID, ...recordIds];
  if (schema.format === 'date') return DATES;
  if (schema.format === 'date-time') return INSTANTS;
  // U+0958 becomes two characters in Unicode normalization.
  if (schema.type === 'string')
    return [...TEXTS, '\u0958'.repeat(schema.maxLength ?? 1)];
  if (schema.type === 'number' || schema.type === 'integer')
    return [...NUMBERS, schema.maximum ?? 1];
  return [true, false, []];
}

/**
 * Invalid and extreme values for a field of the JSON Schema `schema`.
 * @param recordIds Existing records that are of the wrong kind or line.
 */
export function listInvalidValues(schema, recordIds) {
  return [...WRONG_TYPES, ...listValuesOfType(schema, recordIds)];
}
