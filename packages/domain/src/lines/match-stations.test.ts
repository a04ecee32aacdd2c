import { expect, test } from 'vitest';

import type { StationRow } from './line-tables.ts';
import { matchStations } from './match-stations.ts';

function matchIds(...stations: StationRow[]) {
  const storedStations = [{ id: 'depot', name: 'Depot', km: 1 }];
  return matchStations(stations, storedStations).map(({ id }) => id);
}

test('a moved station keeps its id', () => {
  expect(matchIds({ name: 'DEPOT', km: 2 })).toEqual(['depot']);
});

test('a renamed station keeps its id', () => {
  expect(matchIds({ name: 'Yard', km: 1 })).toEqual(['depot']);
});

test('a matching name takes priority over a matching chainage', () => {
  expect(matchIds({ name: 'Yard', km: 1 }, { name: 'Depot', km: 2 })).toEqual([
    undefined,
    'depot',
  ]);
});

test('of two stations with one name, the unchanged one keeps the id', () => {
  expect(matchIds({ name: 'Depot', km: 9 }, { name: 'Depot', km: 1 })).toEqual([
    undefined,
    'depot',
  ]);
});
