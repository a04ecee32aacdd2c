import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

/** Opens a date or time picker with the button `name` and confirms `value`. */
export async function pickDateTime(name, value) {
  await pressButton(name);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

/** Returns the HTML that the current screen hands to the print dialog. */
export async function printScreen({ adapters }) {
  await pressButton('Print / Save PDF');
  await pressButton('Print');
  const { printedDocuments } = adapters.documentExporter;
  await waitFor(() => expect(printedDocuments).toHaveLength(1));
  return printedDocuments[0].html;
}
