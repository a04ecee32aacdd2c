import { expect, test } from 'vitest';

import {
  createLineOccupancy,
  createTrain,
  createTrainFromFixes,
  createWorkSite,
} from '../../../../tests/support/occupancy-fixtures.ts';
import { listCrewThreats } from './crew-warning.ts';

function listThreats(trains, records = {}) {
  const line = createLineOccupancy({ ...records, trains });
  return listCrewThreats(line.trains, [
    createWorkSite({ track: 'down', authorisedTrainIds: ['a'] }),
  ]);
}

function findThreat(trains, records) {
  return listThreats(trains, records)[0];
}

test('warns of an authorised train on another track from 2 km', () => {
  expect(findThreat([createTrain(7.8, 60, { track: 'up' })])).toMatchObject({
    kind: 'approaching',
    distanceM: 2000,
    arrivalSeconds: 120,
  });
});

test.each([
  ['distant', createTrain(7.799, 60)],
  ['approaching', createTrain(11, -20)],
  ['passing', createTrain(10, 20)],
  ['standing', createTrain(9, 0)],
  ['unknown', createTrainFromFixes([9])],
])('classifies a live train as %s', (kind, train) => {
  expect(findThreat([train]).kind).toBe(kind);
});

test('ignores a train that moves away', () => {
  expect(findThreat([createTrain(10.3, 40)])).toBeUndefined();
});

test('does not know when a stale train could be within 2 km', () => {
  expect(findThreat([createTrain(6, 60)], { elapsedSeconds: 120 }).kind).toBe(
    'unknown'
  );
});

test('does not know when a tunnel with a train ends within 2 km', () => {
  const records = { tunnels: [{ fromKm: 2, toKm: 8 }], elapsedSeconds: 15 };

  expect(findThreat([createTrain(1.9, 40)], records).kind).toBe('unknown');
});

test('ignores a stale train that is parked over 2 km away', () => {
  expect(
    findThreat([createTrain(6, 0)], { elapsedSeconds: 3600 })
  ).toBeUndefined();
});

test('chooses the train that arrives first', () => {
  const trains = [createTrain(9.3, 10), createTrain(11.7, -100, { id: 'b' })];

  expect(findThreat(trains).train.id).toBe('b');
});

test('a passing train does not hide a second one', () => {
  const trains = [createTrain(10, 20), createTrain(11.7, -100, { id: 'b' })];

  expect(listThreats(trains)).toMatchObject([
    { kind: 'passing' },
    { kind: 'approaching' },
  ]);
});
