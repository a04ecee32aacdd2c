import { fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from '../../support/app/user-actions.ts';

/** Presses the button `name`, then the button of the same name in its confirmation. */
export async function pressAndConfirm(name) {
  await pressButton(name);
  const dialog = await screen.findByLabelText(new RegExp(`^${name} .*\\?$`));
  await fireEvent.press(within(dialog).getByRole('button', { name }));
}
