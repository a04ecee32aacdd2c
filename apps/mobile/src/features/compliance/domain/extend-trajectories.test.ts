import { toIsoInstant } from '@railhead/domain';

import { extendTrajectories } from './extend-trajectories';

const RECORDED_POINT = { timeMs: 10_000, km: 1, estimated: false };
const RECORDED = [
  { trainId: 'train', trainCode: '57001', trajectory: [RECORDED_POINT] },
];

function appendPosition(recorded, timeMs) {
  const [{ trajectory }] = extendTrajectories(recorded, {
    positions: [{ trainId: 'train', km: 2, lastKnownAt: toIsoInstant(timeMs) }],
    trains: [{ id: 'train', code: '57001' }],
    tunnels: [],
  });
  return trajectory;
}

test('a newer position extends the trajectory', () => {
  expect(appendPosition(RECORDED, 15_000)).toEqual([
    RECORDED_POINT,
    { timeMs: 15_000, km: 2, estimated: false },
  ]);
});

test('a position that the trajectory already covers is ignored', () => {
  expect(appendPosition(RECORDED, 10_000)).toEqual([RECORDED_POINT]);
});

test('a position after a gap is joined by an estimated line', () => {
  expect(appendPosition(RECORDED, 90_000)[1].estimated).toBe(true);
});

test('the first position of a train starts its trajectory', () => {
  expect(appendPosition([], 15_000)).toHaveLength(1);
});
