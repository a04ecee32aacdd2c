import { act, screen, waitFor } from '@testing-library/react-native';

import { createFixReading } from '../test-line.ts';
import { launchApp } from './launch-app.tsx';

/** Launches a driver's app. Its `sendFix` feeds the receiver of the device. */
export async function launchDriverApp(server, { line, driver }, options) {
  const app = await launchApp(server, driver, options);
  const { clock, locationSource } = app.adapters;
  await screen.findByText('Live');
  await waitFor(() => expect(locationSource.watchers.size).toBe(1));

  const sendFix = (km, offsetSeconds = 0) => {
    const timeMs = clock.getNowMs() + offsetSeconds * 1000;
    return act(() =>
      locationSource.emitReading(createFixReading(line, km, timeMs))
    );
  };
  return { ...app, sendFix };
}
