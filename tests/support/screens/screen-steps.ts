// A step is `(page, data) => Promise`, where `data` is the result of a seed function.
import { expect } from '@playwright/test';

import { createRecentReadings } from './screen-data.ts';

/** The requests that open the app, as opposed to those of one screen. */
const STARTUP_PATH = /^\/api\/(me|lines\/[^/]+(\/snapshot)?)$/;

function storeSession({ token, user }) {
  localStorage.setItem('railhead.token', token);
  const request = indexedDB.open('railhead-values');
  request.onupgradeneeded = () =>
    request.result
      .createObjectStore('items')
      .put(JSON.stringify(user), 'session:user');
}

/** `page.clock` would replace the `Date` class, which breaks time zone conversion. */
function stubCurrentTime(startMs) {
  Date.now = () => startMs + Math.round(performance.now());
}

function stubGeolocation(readings) {
  const positions = readings.map(({ time, lat, lon, accuracyM }) => ({
    timestamp: Date.parse(time),
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM },
  }));
  navigator.geolocation.getCurrentPosition = (listener) =>
    listener(positions.at(-1));
  navigator.geolocation.watchPosition = (listener) =>
    positions.forEach(listener);
}

export async function waitUntilLoaded(page) {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Opens `path` as `data[sessionName]`. `{name}` in `path` is replaced by `data[name].id`. */
export const openPath = (sessionName, path) => async (page, data) => {
  const { token, user } = data[sessionName];
  await page.addInitScript(storeSession, { token, user });
  await page.addInitScript(stubCurrentTime, data.nowMs);
  await page.goto(
    data.serverUrl + path.replace(/{(\w+)}/g, (_match, name) => data[name].id)
  );
  await waitUntilLoaded(page);
};

export const openSignIn = (page, { serverUrl }) => page.goto(serverUrl);

export const pressControl = (role, name) => (page) =>
  page.getByRole(role, { name }).first().click();

export const pressButton = (name) => pressControl('button', name);

export const fillField = (name, text) => (page) =>
  page.getByRole('textbox', { name }).fill(text);

export const waitForText = (text) => (page) =>
  page.getByText(text).first().waitFor();

export const scrollToText = (text) => (page) =>
  page.getByText(text).scrollIntoViewIfNeeded();

export const chooseCsvFile = (content) => async (page) => {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await pendingChooser
  ).setFiles({
    name: '车站表.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
};

/** Locates the device on train 57001. Must precede `openPath`. */
export const simulateGps = (page, { schedule, nowMs }) =>
  page.addInitScript(stubGeolocation, createRecentReadings(schedule, nowMs));

export const failRequests = (page) =>
  page.route(
    ({ pathname }) =>
      pathname.startsWith('/api/') && !STARTUP_PATH.test(pathname),
    (route) => route.abort()
  );

export async function goOffline(page) {
  await page.context().setOffline(true);
  await waitForText(/^Offline/)(page);
}
