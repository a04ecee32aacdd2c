import { createStopTimes, MS_PER_HOUR, resolveTrips } from '@railhead/domain';

import { lightTheme } from '@/core/theme/theme';

import { listStationLabels, listTimeLabels } from './axis-labels';
import { createScales } from './chart-scales';
import { findReadout } from './find-readout';
import { drawTrainLabels } from './layers/train-label-layer';
import {
  drawActualTrajectories,
  drawPlannedTrips,
} from './layers/trajectory-layers';

const START_MS = Date.parse('2027-01-08T08:00:00Z');
const STATIONS = [0, 9.9, 10].map((km) => ({
  id: `station-${km}`,
  name: `Station ${km}`,
  km,
}));

/** Runs from the bottom left corner of `SCALES` to the top right. */
const PLAN = {
  id: 'plan',
  trainCode: '57001',
  date: '2027-01-08',
  track: 'both',
  lengthM: 0,
  stops: [STATIONS[0], STATIONS[2]].map(({ id, name, km }, index) => ({
    stationId: id,
    stationName: name,
    km,
    ...createStopTimes((8 + index) * MS_PER_HOUR, null),
  })),
};
const CONTENT = {
  line: { startKm: 0, endKm: 10, timeZone: 'UTC', stations: STATIONS },
  date: '2027-01-08',
  trips: resolveTrips([PLAN], 'UTC'),
  trajectories: [],
  planOccupancies: [],
  zones: [],
  markers: [],
  showsTrainCodes: true,
};
const SCALES = createScales(
  {
    time: { start: START_MS, end: START_MS + MS_PER_HOUR },
    chainage: { start: 0, end: 10 },
  },
  { width: 200, height: 200 }
);

function drawShapes(drawLayer, fields) {
  return drawLayer({
    content: { ...CONTENT, ...fields },
    scales: SCALES,
    theme: lightTheme,
  });
}

test('a section that crosses a zone is drawn again as blocked', () => {
  const zones = [
    { fromKm: 4, toKm: 5, track: 'both', startMs: 0, endMs: Infinity },
  ];
  const [, blocked] = drawShapes(drawPlannedTrips, { zones });
  expect(blocked).toMatchObject({
    d: 'M0.0 200.0L200.0 0.0',
    stroke: lightTheme.tones.danger.text,
  });
});

test('an estimated movement is left out of the solid line and dotted', () => {
  const trajectory = [false, false, true].map((estimated, index) => ({
    timeMs: START_MS + (index * MS_PER_HOUR) / 2,
    km: 5 * index,
    estimated,
  }));
  expect(
    drawShapes(drawActualTrajectories, { trajectories: [{ trajectory }] })
  ).toMatchObject([
    { d: 'M0.0 200.0L100.0 100.0' },
    { d: 'M100.0 100.0L200.0 0.0', strokeDasharray: expect.any(String) },
  ]);
});

test('the codes of two trains on the same line take different positions', () => {
  const [first, second] = drawShapes(drawTrainLabels, {
    trips: resolveTrips([PLAN, PLAN], 'UTC'),
  });
  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(
    30
  );
});

test('of two crowded stations, the end of a trip keeps its name', () => {
  expect(listStationLabels(CONTENT, SCALES).map(({ text }) => text)).toEqual([
    'Station 0',
    'Station 10',
  ]);
});

test('time labels fall on the half hours of a zone with a 45-minute offset', () => {
  const line = { ...CONTENT.line, timeZone: 'Asia/Kathmandu' };
  expect(
    listTimeLabels({ ...CONTENT, line }, SCALES).map(({ text }) => text)
  ).toEqual(['13:30', '14:00', '14:30', '15:00']);
});

test('a tap beside a line reads the nearest point of that trip', () => {
  expect(findReadout(CONTENT, SCALES, { x: 110, y: 110 })).toMatchObject({
    km: 5,
    timeMs: START_MS + MS_PER_HOUR / 2,
    href: '/trip/plan',
  });
});

test('a tap prefers a marker to the line under it', () => {
  const marker = { km: 5.5, timeMs: START_MS + MS_PER_HOUR / 2 };
  expect(
    findReadout({ ...CONTENT, markers: [marker] }, SCALES, { x: 100, y: 100 })
  ).toBe(marker);
});
