import { expect, test } from 'vitest';

import { validateStops } from './stop-validation.ts';

const STATIONS = [
  { id: 'depot', name: 'West Depot', km: 1 },
  { id: 'yard', name: 'East Yard', km: 8.5 },
  { id: 'mill', name: 'Millbrook', km: 14 },
  { id: 'summit', name: 'Summit', km: 29 },
];

function createStop(stationId, arr, fields = {}) {
  return {
    stationId,
    arr,
    dep: null,
    arrDayOffset: 0,
    depDayOffset: 0,
    ...fields,
  };
}

function findError(...stops) {
  return validateStops(stops, STATIONS).error;
}

test('stops in decreasing chainage are a valid down trip', () => {
  expect(
    findError(
      createStop('summit', '08:00'),
      createStop('mill', '08:20'),
      createStop('depot', '08:40')
    )
  ).toBeUndefined();
});

test('the error names the first row against the direction of the first two stops', () => {
  const error = findError(
    createStop('depot', '08:00'),
    createStop('summit', '08:20'),
    createStop('mill', '08:40'),
    createStop('yard', '08:50')
  );
  expect(error.message).toBe(
    'Row 3: Millbrook is out of order. A train running up reaches it before Summit.'
  );
});

test('a repeated station is refused', () => {
  expect(
    findError(createStop('mill', '08:00'), createStop('mill', '08:20'))
  ).toMatchObject({
    rowIndex: 1,
    reason: 'repeated_station',
  });
});

test('a station of another line is refused', () => {
  expect(
    findError(createStop('mill', '08:00'), createStop('harbour', '08:20'))
  ).toMatchObject({
    rowIndex: 1,
    reason: 'unknown_station',
  });
});

test('a stop without a time is refused', () => {
  expect(
    findError(createStop('depot', '08:00'), createStop('mill', null))
  ).toMatchObject({
    rowIndex: 1,
    reason: 'missing_time',
  });
});

test('a departure before the arrival of its own row is refused', () => {
  expect(
    findError(
      createStop('depot', '08:00'),
      createStop('mill', '08:20:30', { dep: '08:20' })
    )
  ).toMatchObject({ rowIndex: 1, field: 'dep', reason: 'time_decrease' });
});

test('equal consecutive times are valid', () => {
  expect(
    findError(createStop('depot', '08:00:00'), createStop('yard', '08:00'))
  ).toBeUndefined();
});

test('an earlier time without a day offset is refused', () => {
  expect(
    findError(createStop('depot', '23:50'), createStop('mill', '00:20')).message
  ).toBe(
    'Row 2: The arrival at 00:20 is earlier than the time before it, 23:50.'
  );
});

test('an earlier time with a day offset is valid', () => {
  expect(
    findError(
      createStop('depot', '23:50'),
      createStop('mill', '00:20', { arrDayOffset: 1 })
    )
  ).toBeUndefined();
});
