import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './user-actions.ts';

export async function chooseStation(fieldLabel, stationName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressControl('radio', stationName);
}

export async function pickTime(buttonName, time) {
  await pressButton(buttonName);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), time);
}

/** Fills the new trip form with East Yard, Millbrook (8 minutes on) and Summit (31 minutes on). */
export async function prefillTrip(departure) {
  await chooseStation('First station', 'East Yard');
  await pickTime(/^Departs at/, departure);
  await pressButton('Fill in stops');
}
