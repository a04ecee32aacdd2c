import { expect, test } from 'vitest';

import { toIsoInstant } from '../common/index.ts';
import { createAlignmentIndex } from './alignment-index.ts';
import { assessFix, type FixReading } from './fix-acceptance.ts';

const NOW_MS = Date.parse('2027-01-08T01:00:00Z');
const INDEX = createAlignmentIndex([
  { lat: 0, lon: 0, km: 0 },
  { lat: 0, lon: 0.01, km: 1 },
]);

function assessReading(overrides: Partial<FixReading>) {
  const reading = {
    time: toIsoInstant(NOW_MS),
    lat: 0,
    lon: 0.005,
    accuracyM: 2,
  };
  return assessFix(INDEX, { ...reading, ...overrides }, NOW_MS);
}

test.each([0, 10])('an accuracy of %d m is accepted', (accuracyM) => {
  expect(assessReading({ accuracyM })).toEqual({ accepted: true, km: 0.5 });
});

test.each([10.01, -1, null, undefined])(
  'an accuracy of %s is poor',
  (accuracyM) => {
    expect(assessReading({ accuracyM })).toEqual({
      accepted: false,
      reason: 'poor_accuracy',
    });
  }
);

test('a fix 55 m from the line is off the alignment', () => {
  expect(assessReading({ lat: 0.0005 })).toEqual({
    accepted: false,
    reason: 'off_alignment',
  });
});

test('a fix exactly 60 s ahead is accepted', () => {
  expect(assessReading({ time: toIsoInstant(NOW_MS + 60_000) }).accepted).toBe(
    true
  );
});

test('a fix more than 60 s ahead is rejected', () => {
  expect(assessReading({ time: toIsoInstant(NOW_MS + 60_001) })).toEqual({
    accepted: false,
    reason: 'future_time',
  });
});

test('a fix of any age is accepted', () => {
  expect(assessReading({ time: '2019-01-01T00:00:00Z' }).accepted).toBe(true);
});
