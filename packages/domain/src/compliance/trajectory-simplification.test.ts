import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  MAX_TRAJECTORY_POINT_COUNT,
  simplifyTrajectory,
  TRAJECTORY_TOLERANCE_M,
} from './trajectory-simplification.ts';

/** One fix a second through `legs` of `[durationS, velocityMps]`, from km 100. */
function generateFixes(legs) {
  let positionM = 100_000;
  const velocities = legs.flatMap(([durationS, velocityMps]) =>
    Array(durationS).fill(velocityMps)
  );
  return [0, ...velocities].map((velocityMps, index) => {
    positionM += velocityMps;
    return { timeMs: index * 1000, km: positionM / 1000, inTunnel: false };
  });
}

function interpolateKm(points, timeMs) {
  const endIndex = Math.max(
    1,
    points.findIndex((point) => point.timeMs >= timeMs)
  );
  const [start, end] = points.slice(endIndex - 1);
  return (
    start.km +
    ((end.km - start.km) * (timeMs - start.timeMs)) /
      (end.timeMs - start.timeMs)
  );
}

test('a run, a stop and a reversal become three lines', () => {
  const fixes = generateFixes([
    [600, 10],
    [300, 0],
    [600, -10],
  ]);
  expect(simplifyTrajectory(fixes, [])).toHaveLength(4);
});

test('every fix stays within the tolerance of the simplified line', () => {
  const legArbitrary = fc.tuple(
    fc.integer({ min: 1, max: 60 }),
    fc.integer({ min: -30, max: 30 })
  );
  fc.assert(
    fc.property(fc.array(legArbitrary, { minLength: 1 }), (legs) => {
      const fixes = generateFixes(legs);
      const points = simplifyTrajectory(fixes, []);
      const errorsM = fixes.map(
        (fix) => Math.abs(interpolateKm(points, fix.timeMs) - fix.km) * 1000
      );
      expect(Math.max(...errorsM)).toBeLessThan(TRAJECTORY_TOLERANCE_M + 0.001);
    })
  );
});

test.each([
  ['60 s is measured', 60_000, [], false],
  ['61 s is estimated', 61_000, [], true],
  [
    '20 s across a tunnel is estimated',
    20_000,
    [{ fromKm: 1.05, toKm: 1.15 }],
    true,
  ],
])(
  'the movement in a fix interval of %s',
  (_title, timeMs, tunnels, expected) => {
    const fixes = [
      { timeMs: 0, km: 1, inTunnel: false },
      { timeMs, km: 1.2, inTunnel: false },
    ];
    expect(simplifyTrajectory(fixes, tunnels)[1].estimated).toBe(expected);
  }
);

test('fixes inside a tunnel become an estimated line of their own', () => {
  const fixes = generateFixes([[300, 10]]).map((fix) => ({
    ...fix,
    inTunnel: fix.km > 101 && fix.km < 102,
  }));
  expect(
    simplifyTrajectory(fixes, []).map(({ km, estimated }) => [km, estimated])
  ).toEqual([
    [100, false],
    [101, false],
    [102, true],
    [103, false],
  ]);
});

test('a day of erratic fixes at a portal stays within the point limit', () => {
  const fixes = range(86_400).map((index) => ({
    timeMs: index * 1000,
    km: 10 + (index % 2) / 10,
    inTunnel: index % 4 === 0,
  }));
  expect(simplifyTrajectory(fixes, []).length).toBeLessThanOrEqual(
    MAX_TRAJECTORY_POINT_COUNT
  );
});
