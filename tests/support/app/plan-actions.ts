import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from './user-actions.ts';

/** Fills the required fields of the open Plan Form. `overrides` maps a label to its text. */
export async function fillPlanForm(overrides = {}) {
  const textsByLabel = {
    'Start chainage': 'K12+350',
    'End chainage': 'K13+000',
    'Work content': 'Replace sleepers',
    Headcount: '8',
    ...overrides,
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

/** Opens a date or time picker with the button `name` and confirms `value`. */
export async function pickDateTime(name, value) {
  await pressButton(name);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}
