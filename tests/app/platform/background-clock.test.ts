import { createWorkletRuntime } from 'react-native-worklets';

import { createBackgroundClock } from '@/platform/native/background-clock';

import { createFakeSystem } from '../../support/app/fake-device.ts';

jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(({ initializer }) => initializer()),
  scheduleOnRN: (callback) => callback(),
}));

let system;
let clock;
let callback;
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  system = createFakeSystem();
  clock = createBackgroundClock(system);
  callback = jest.fn();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Pauses `setTimeout`, as Android does. The ticker thread uses `setInterval`. */
function enterBackground() {
  jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  system.emitForeground(false);
}

test('a timeout fires in the foreground without the ticker thread', () => {
  clock.scheduleTimeout(callback, 300);

  jest.advanceTimersByTime(300);

  expect(callback).toHaveBeenCalledTimes(1);
  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

test('a timeout fires once in the background', () => {
  enterBackground();
  clock.scheduleTimeout(callback, 1500);

  jest.advanceTimersByTime(10_000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('an interval repeats in the background', () => {
  enterBackground();
  clock.scheduleInterval(callback, 120_000);

  jest.advanceTimersByTime(359_000);

  expect(callback).toHaveBeenCalledTimes(2);
});

test('a timeout fires once while both timer sources run', () => {
  system.emitForeground(false);
  clock.scheduleTimeout(callback, 1000);

  jest.advanceTimersByTime(5000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('an interval that cancels itself stops', () => {
  enterBackground();
  callback.mockImplementation(clock.scheduleInterval(callback, 1000));

  jest.advanceTimersByTime(5000);

  expect(callback).toHaveBeenCalledTimes(1);
});
