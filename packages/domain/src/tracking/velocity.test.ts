import { expect, test } from 'vitest';

import { appendVelocitySample, estimateVelocityKmh } from './velocity.ts';

function createSamples(offsetsM, intervalMs = 1000) {
  return offsetsM
    .map((offsetM, index) => ({
      timeMs: index * intervalMs,
      km: 5 + offsetM / 1000,
    }))
    .reduce(appendVelocitySample, []);
}

test('is negative in the down direction', () => {
  expect(estimateVelocityKmh(createSamples([0, -10, -20]))).toBe(-36);
});

test('is 0 with one fix', () => {
  expect(estimateVelocityKmh(createSamples([0]))).toBe(0);
});

test('is 0 for noise that the three-interval speed reads as 16 km/h', () => {
  expect(
    estimateVelocityKmh(createSamples([2, -1, 3, 0, -2, 1, -7, 1, -1, 6.5]))
  ).toBe(0);
});

test('follows a precise receiver within three intervals', () => {
  expect(
    estimateVelocityKmh(createSamples([0, 0, 0, 0, 0, 0, 5, 10, 15]))
  ).toBe(18);
});

test('uses fixes that are further apart than the window', () => {
  expect(estimateVelocityKmh(createSamples([0, 302, 600], 30_000))).toBe(36);
});

test('keeps about one sample a second from a 10 Hz receiver', () => {
  const samples = createSamples(Array(300).fill(0), 100);

  expect(samples.length).toBeLessThanOrEqual(13);
});

test('is 0 for three noisy fixes of a parked train after a gap', () => {
  const samples = [
    [0, 5],
    [1, 5],
    [60, 4.9957],
    [61, 5.001],
    [62, 5.007],
  ]
    .map(([seconds, km]) => ({ timeMs: seconds * 1000, km }))
    .reduce(appendVelocitySample, []);

  expect(estimateVelocityKmh(samples)).toBe(0);
});
