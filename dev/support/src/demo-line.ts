import type { CreateLine } from '@railhead/contracts';

import { generateAlignment, locateChainage } from './generated-alignment.ts';

const EXTENT = { startKm: 0, endKm: 30 };
const VERTEX_COUNT = 601;
const ACCURACY_M = 2;

export const DEMO_STATIONS = {
  westDepot: { name: 'West Depot', km: 0.8 },
  alderBridge: { name: 'Alder Bridge', km: 4.6 },
  eastYard: { name: 'East Yard', km: 8.5 },
  millbrook: { name: 'Millbrook', km: 14 },
  stonegate: { name: 'Stonegate', km: 19.5 },
  larchHill: { name: 'Larch Hill', km: 24.2 },
  summit: { name: 'Summit', km: 29.2 },
};

export const DEMO_LINE: CreateLine = {
  ...EXTENT,
  name: 'North Valley Line',
  timeZone: 'Asia/Shanghai',
  alignment: generateAlignment(EXTENT, VERTEX_COUNT),
  stations: Object.values(DEMO_STATIONS),
  gradients: [
    { fromKm: 0, toKm: 2, permille: 0 },
    { fromKm: 2, toKm: 5.4, permille: 6 },
    { fromKm: 5.4, toKm: 7.8, permille: -3.5 },
    { fromKm: 7.8, toKm: 11, permille: 4 },
    { fromKm: 11, toKm: 14.6, permille: 12 },
    { fromKm: 14.6, toKm: 19, permille: -2 },
    { fromKm: 19, toKm: 23.5, permille: 9 },
    { fromKm: 23.5, toKm: 28.4, permille: 18 },
    { fromKm: 28.4, toKm: 30, permille: 1.5 },
  ],
  tunnels: [
    { name: 'Pine Tunnel', fromKm: 15.3, toKm: 16.9 },
    { name: 'Ridge Tunnel', fromKm: 25.6, toKm: 26.7 },
  ],
};

/** An accurate GNSS reading on the centreline of the demo line. */
export function createDemoReading(
  km: number,
  timeMs: number
): { time: string; lat: number; lon: number; accuracyM: number } {
  return {
    ...locateChainage(DEMO_LINE.alignment, km),
    time: new Date(timeMs).toISOString(),
    accuracyM: ACCURACY_M,
  };
}
