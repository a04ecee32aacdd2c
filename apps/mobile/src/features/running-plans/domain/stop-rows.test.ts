import { formatStopTime } from '@railhead/domain';

import {
  changeDayOffset,
  changeStopTime,
  insertRowAfter,
  removeRow,
} from './stop-rows';

const STOPS = [
  [null, '08:00'],
  ['08:20', '08:20'],
  ['08:50', null],
].map(([arr, dep], index) => ({
  stationId: String(index),
  arr,
  dep,
  arrDayOffset: 0,
  depDayOffset: 0,
}));

function listTimes(stops) {
  return stops.map((stop) => [
    formatStopTime(stop, 'arr'),
    formatStopTime(stop, 'dep'),
  ]);
}

test('a row added at the end gives the former last row a departure', () => {
  expect(listTimes(insertRowAfter(STOPS, 2)).slice(2)).toEqual([
    ['08:50', '08:50'],
    ['08:50', null],
  ]);
});

test('removing the first row leaves the new first row without an arrival', () => {
  expect(listTimes(removeRow(STOPS, 0))[0]).toEqual([null, '08:20']);
});

test('the departure follows the arrival where the train runs through', () => {
  expect(changeStopTime(STOPS[1], 'arr', '08:30').dep).toBe('08:30');
});

test('"Next day" moves the time and each later one', () => {
  expect(
    listTimes(changeDayOffset(STOPS, { rowIndex: 1, field: 'dep' }, 1))
  ).toEqual([
    [null, '08:00'],
    ['08:20', '08:20 +1'],
    ['08:50 +1', null],
  ]);
});
