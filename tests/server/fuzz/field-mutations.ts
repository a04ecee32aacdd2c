import { isPlainObject, mapValues } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';

import { listInvalidValues, randomValueArbitrary } from './invalid-values.ts';

const FORMAT_PATTERNS = {
  uuid: /^[\da-f-]{36}$/,
  date: /^\d{4}-\d\d-\d\d$/,
  'date-time': /^\d{4}-\d\d-\d\dT/,
};

/** The JSON Schema of an input that the OpenAPI document does not describe. */
export function inferSchema(value) {
  if (isPlainObject(value))
    return { properties: mapValues(value, inferSchema) };
  const format = Object.keys(FORMAT_PATTERNS).find((name) =>
    FORMAT_PATTERNS[name].test(value)
  );
  return { type: typeof value, format };
}

/** The field at `path`, and every field below it. */
export function listFields(schema, path) {
  const children = schema.items
    ? [[0, schema.items]]
    : Object.entries(schema.properties ?? {});
  return [
    { schema, path },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

/** Every listed invalid value for every field, then seeded random values. */
export async function listMutations(fields, recordIds) {
  if (fields.length === 0) return [];
  const randomMutation = fc.record({
    path: fc.constantFrom(...fields.map(({ path }) => path)),
    value: randomValueArbitrary,
  });
  return [
    ...fields.flatMap(({ schema, path }) =>
      listInvalidValues(schema, recordIds).map((value) => ({ path, value }))
    ),
    ...(await fc.sample(randomMutation, fields.length)),
  ];
}

export function applyMutation(input, { path, value }) {
  return set(structuredClone(input), path, value);
}

export function describeMutation({ path, value }) {
  return `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
}
