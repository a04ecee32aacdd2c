import { describe, expect, test } from 'vitest';

import { DEMO_TRAINS, getScheduledKm, listTripStops } from './demo-trains.ts';

const NOW_MS = Date.parse('2027-01-08T01:00:00Z');

describe.each(DEMO_TRAINS)('demo train $code', (train) => {
  test('is at each station of its trip on arrival', () => {
    const stops = listTripStops(train, NOW_MS);

    for (const { station, arrivalMs } of stops) {
      expect(getScheduledKm(train, arrivalMs)).toBeCloseTo(station.km);
    }
  });

  test('never moves more than 15 m in a second', () => {
    const stepsKm = Array.from({ length: 3600 }, (_value, second) => {
      const timeMs = NOW_MS + second * 1000;
      return Math.abs(
        getScheduledKm(train, timeMs + 1000) - getScheduledKm(train, timeMs)
      );
    });

    expect(Math.max(...stepsKm)).toBeLessThan(0.015);
  });
});
