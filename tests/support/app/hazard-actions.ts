import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from './user-actions.ts';

/** Without `chainage`, the field retains the value from the GPS. */
export async function fillReport({
  chainage,
  risk = 'High',
  description = 'Rockfall',
} = {}) {
  if (chainage) await enterText('Chainage', chainage);
  await pressControl('radio', risk);
  await enterText('Description', description);
}

/** Sends a report from the inspector's Report tab, and waits until it is queued. */
export async function sendReport(fields) {
  await pressControl('tab', 'Report');
  await fillReport(fields);
  await pressButton('Send report');
  await screen.findByRole('tab', { name: 'My reports', selected: true });
}

/** Waits until the server has `expectedCount` hazards; returns them in order of arrival. */
export function waitForHazards(dispatcher, expectedCount) {
  return waitFor(async () => {
    const { items } = await dispatcher.getJson('/hazards');
    expect(items).toHaveLength(expectedCount);
    return items.reverse();
  });
}
