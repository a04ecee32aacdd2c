import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../support/app/launch-app.tsx';
import {
  createFixReading,
  createTestLine,
  createTestTrain,
} from '../../support/test-line.ts';

/** Opens the app as the driver of a new train, and waits until it is connected. */
export async function launchTerminal(server, options = {}) {
  const { line, dispatcher } = await createTestLine(server);
  const { train, driver } = await createTestTrain(server, line);
  const app = await launchApp(server, driver, options);
  const { locationSource, clock } = app.adapters;
  await screen.findByText('Live');

  return {
    ...app,
    line,
    train,
    /** Reports a location at `km`, dated by the clock of the device. */
    async emitReading(km, overrides = {}) {
      await waitFor(() => expect(locationSource.watchers.size).toBe(1));
      const reading = createFixReading(line, km, clock.getNowMs());
      await act(() => locationSource.emitReading({ ...reading, ...overrides }));
    },
    readSnapshot: () => dispatcher.getJson(`/lines/${line.id}/snapshot`),
    async countStoredFixes() {
      const [{ count }] = await server.runQuery(
        'SELECT count(*)::int FROM position_fix WHERE train_id = $1',
        [train.id]
      );
      return count;
    },
  };
}
