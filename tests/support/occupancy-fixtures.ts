import { applyFix, resolveLineOccupancy, toIsoInstant } from '@railhead/domain';

import { TEST_START_MS } from './fake-clock.ts';

export function getInstant(seconds) {
  return toIsoInstant(TEST_START_MS + seconds * 1000);
}

export function createZone(overrides = {}) {
  return { id: 'zone', fromKm: 9.8, toKm: 10.2, track: 'both', ...overrides };
}

/** Active from an hour before the start until an hour after it. */
export function createWorkSite(overrides = {}) {
  return {
    ...createZone({ id: 'site' }),
    startAt: getInstant(-3600),
    endAt: getInstant(3600),
    checkedInAt: null,
    endedAt: null,
    authorisedTrainIds: [],
    ...overrides,
  };
}

/** A train whose fixes, one a second, end at the start of the test. */
export function createTrainFromFixes(chainagesKm, overrides = {}) {
  const formation = {
    id: 'a',
    code: '57001',
    track: 'both',
    lengthM: 0,
    wagonSide: 'down',
  };
  return { ...formation, chainagesKm, ...overrides };
}

/** A train that arrives at `km` with the signed `velocityKmh`. */
export function createTrain(km, velocityKmh, overrides = {}) {
  const chainagesKm = [3, 2, 1, 0].map(
    (ageSeconds) => km - (velocityKmh * ageSeconds) / 3600
  );
  return createTrainFromFixes(chainagesKm, overrides);
}

export function listMovements({ id, chainagesKm }, tunnels = []) {
  let state = null;
  return chainagesKm.map((km, index) => {
    const time = getInstant(index + 1 - chainagesKm.length);
    const previous = state?.position ?? null;
    const fix = { trainId: id, time, receivedAt: time, km };
    state = applyFix(state, fix, { tunnels, gradients: [] });
    return { previous, current: state.position };
  });
}

/** The occupancy `elapsedSeconds` after the last fixes; a train with `isReporting` stays live. */
export function createLineOccupancy({
  trains = [],
  tunnels = [],
  zones = [],
  workSites = [],
  elapsedSeconds = 0,
}) {
  const now = getInstant(elapsedSeconds);
  const positions = trains.map((train) => ({
    ...listMovements(train, tunnels).at(-1).current,
    ...(train.isReporting && { time: now, receivedAt: now, lastKnownAt: now }),
  }));
  return resolveLineOccupancy(
    { trains, tunnels, zones, workSites, positions },
    Date.parse(now)
  );
}
