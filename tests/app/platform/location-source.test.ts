import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createLocationSource } from '@/platform/native/location-source';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const IN_BACKGROUND = { continueInBackground: true };

let source;
beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  source = createLocationSource();
});

function runLocationTask(accuracy = 3) {
  const [, executeTask] = defineTask.mock.lastCall;
  const coords = { latitude: 30, longitude: 104, accuracy };
  return executeTask({ data: { locations: [{ coords, timestamp: 1000.4 }] } });
}

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is reported as %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await source.requestPermission()).toBe(expected);
});

test('disabled location services are reported', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await source.requestPermission()).toBe('services_off');
});

test('a refused prompt is not repeated', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  await source.requestPermission();
  await source.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a background watch uses a foreground service that never pauses', async () => {
  await source.watchLocation(jest.fn(), IN_BACKGROUND);

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: expect.any(String) },
  });
});

test('every background watcher receives a reading', async () => {
  const listeners = [jest.fn(), jest.fn()];
  await Promise.all(
    listeners.map((listener) => source.watchLocation(listener, IN_BACKGROUND))
  );

  await runLocationTask();

  for (const listener of listeners) {
    expect(listener).toHaveBeenCalledWith({
      time: '1970-01-01T00:00:01.000Z',
      lat: 30,
      lon: 104,
      accuracyM: 3,
    });
  }
});

test('a negative accuracy is reported as unknown', async () => {
  const listener = jest.fn();
  await source.watchLocation(listener, IN_BACKGROUND);

  await runLocationTask(-1);

  expect(listener.mock.lastCall[0].accuracyM).toBeNull();
});

test('the task continues while one watcher remains', async () => {
  const stopWatching = await source.watchLocation(jest.fn(), IN_BACKGROUND);
  await source.watchLocation(jest.fn(), IN_BACKGROUND);

  stopWatching();
  await runLocationTask();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the task stops with its last watcher', async () => {
  const stopWatching = await source.watchLocation(jest.fn(), IN_BACKGROUND);

  stopWatching();

  await waitFor(() =>
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled()
  );
});

test('a task that the system restored without a watcher stops', async () => {
  await runLocationTask();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('a foreground watch starts no service', async () => {
  await source.watchLocation(jest.fn(), { continueInBackground: false });

  expect(Location.watchPositionAsync).toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});
