import type { Line, Train } from '@railhead/contracts';
import {
  type ChainageRange,
  containsChainage,
  createRange,
  formatChainage,
  getLineRange,
  parseChainage,
} from '@railhead/domain';
import { deburr } from 'es-toolkit/string';

export type SearchResult = { readonly id: string; readonly name: string } & (
  | { readonly kind: 'train' }
  | {
      readonly kind: 'station' | 'tunnel' | 'chainage';
      readonly range: ChainageRange;
    }
);

function normalizeName(name: string): string {
  return deburr(name.normalize('NFKC')).toLowerCase().replace(/[\s-]/g, '');
}

/** Matches ignore case, accents, spaces and hyphens. */
export function searchLine(
  line: Line,
  trains: readonly Train[],
  text: string
): SearchResult[] {
  const candidates = [
    ...trains.map(({ id, code }): SearchResult => ({
      kind: 'train',
      id,
      name: code,
    })),
    ...line.stations.map(({ id, name, km }): SearchResult => ({
      kind: 'station',
      id,
      name,
      range: createRange(km),
    })),
    ...line.tunnels.map((tunnel): SearchResult => ({
      kind: 'tunnel',
      id: tunnel.id,
      name: tunnel.name ?? '',
      range: tunnel,
    })),
  ];
  const matches = candidates.filter(
    ({ name }) => name && normalizeName(name).includes(normalizeName(text))
  );

  const chainage = parseChainage(text);
  if (!chainage.ok || !containsChainage(getLineRange(line), chainage.km))
    return matches;
  return [
    {
      kind: 'chainage',
      id: 'chainage',
      name: formatChainage(chainage.km),
      range: createRange(chainage.km),
    },
    ...matches,
  ];
}
