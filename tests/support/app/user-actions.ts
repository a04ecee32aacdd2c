import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(role, name) {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false })
  );
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
