import { act, waitFor } from '@testing-library/react-native';

import { createFixReading } from '../test-line.ts';

/** Reports a location at `km`, dated by the device, once the app watches the location. */
export async function emitGpsReading({ adapters }, line, km, overrides = {}) {
  const { locationSource, clock } = adapters;
  await waitFor(() => expect(locationSource.watchers.size).toBe(1));
  const reading = {
    ...createFixReading(line, km, clock.getNowMs()),
    ...overrides,
  };
  await act(() => locationSource.emitReading(reading));
}
