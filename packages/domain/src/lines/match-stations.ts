import type { StationRow, TableRow } from './line-tables.ts';

/** In order of priority: unchanged, moved, renamed. */
const MATCH_KEYS: readonly ((station: StationRow) => string)[] = [
  ({ name, km }) => `${km} ${name}`,
  ({ name }) => name.toLowerCase(),
  ({ km }) => String(km),
];

/** Gives each imported station the id of the stored station that it replaces, if any. */
export function matchStations(
  importedStations: readonly StationRow[],
  storedStations: readonly TableRow<'stations'>[]
): readonly TableRow<'stations'>[] {
  let stations: readonly TableRow<'stations'>[] = importedStations;
  for (const getKey of MATCH_KEYS) {
    const usedIds = new Set(stations.map(({ id }) => id));
    const unusedIdsByKey = new Map(
      storedStations
        .filter(({ id }) => !usedIds.has(id))
        .map((station) => [getKey(station), station.id])
    );
    stations = stations.map((station) => {
      if (station.id) return station;
      const id = unusedIdsByKey.get(getKey(station));
      unusedIdsByKey.delete(getKey(station));
      return { ...station, id };
    });
  }
  return stations;
}
