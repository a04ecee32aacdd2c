import { screen } from '@testing-library/react-native';

import { emitGpsReading } from '../../support/app/emit-gps-reading.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import {
  createTestLine,
  createTestTrain,
  getSnapshot,
} from '../../support/test-line.ts';

/** Opens the app as the driver of a new train, and waits until it is connected. */
export async function launchTerminal(server, options = {}) {
  const { line, dispatcher } = await createTestLine(server);
  const { train, driver } = await createTestTrain(server, line);
  const app = await launchApp(server, driver, options);
  await screen.findByText('Live');

  return {
    ...app,
    line,
    train,
    emitReading: (km, overrides) => emitGpsReading(app, line, km, overrides),
    readSnapshot: () => getSnapshot(dispatcher),
    async countStoredFixes() {
      const [{ count }] = await server.runQuery(
        'SELECT count(*)::int FROM position_fix WHERE train_id = $1',
        [train.id]
      );
      return count;
    },
  };
}
