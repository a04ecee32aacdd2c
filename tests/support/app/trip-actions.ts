import { pickDateTime, pressButton, pressControl } from './user-actions.ts';

export async function chooseStation(fieldLabel, stationName) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await pressControl('radio', stationName);
}

/** Fills the new trip form with East Yard, Millbrook (8 minutes on) and Summit (31 minutes on). */
export async function prefillTrip(departure) {
  await chooseStation('First station', 'East Yard');
  await pickDateTime(/^Departs at/, departure);
  await pressButton('Fill in stops');
}
