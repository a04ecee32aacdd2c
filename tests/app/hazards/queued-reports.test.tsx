import { toIsoInstant } from '@railhead/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestFile } from '../../support/app/fake-files.ts';
import {
  sendReport,
  waitForHazards,
} from '../../support/app/hazard-actions.ts';
import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { signInWithCode } from '../../support/app/sign-in-actions.ts';
import { enterText, pressButton } from '../../support/app/user-actions.ts';
import {
  createInspectedLine,
  createPhotoImage,
} from '../../support/test-hazard.ts';
import { createTestUser, getSnapshot } from '../../support/test-line.ts';

const server = setUpTestServer();

let line, dispatcher, inspector, app;
beforeEach(async () => {
  ({ line, dispatcher, inspector } = await createInspectedLine(server, {
    endKm: 40,
  }));
  app = await launchApp(server, inspector, { location: '/report' });
  await screen.findByLabelText('Chainage');
});

function waitForStoredItemCount(expectedCount) {
  return waitFor(async () =>
    expect(await app.adapters.keyValueStorage.listKeys('outbox:')).toHaveLength(
      expectedCount
    )
  );
}

async function choosePhotos(photoCount) {
  const photo = createTestFile(
    'photo.jpg',
    await createPhotoImage().toBuffer(),
    'image/jpeg'
  );
  app.adapters.imagePicker.photos = Array(photoCount).fill(photo);
  await pressButton('Choose photos');
  await screen.findByText(`${photoCount} of 5`);
}

function cutLinkAtUpload(uploadNumber) {
  const { uploadEncoder } = app.adapters;
  const { createFormData } = uploadEncoder;
  const spy = jest
    .spyOn(uploadEncoder, 'createFormData')
    .mockImplementation((file) => {
      if (spy.mock.calls.length === uploadNumber) {
        app.goOffline();
        spy.mockRestore();
      }
      return createFormData(file);
    });
}

async function signOut() {
  await pressButton(/^Account/);
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

test('a lost response gives one hazard and one zone, with the original time', async () => {
  const createdAt = toIsoInstant(server.getNowMs());
  app.link.dropResponses();
  await sendReport({ chainage: '10' });
  await waitForHazards(dispatcher, 1);
  await waitForStoredItemCount(1);

  await app.advanceTime(60_000);
  await app.goOnline();

  await waitForStoredItemCount(0);
  expect(await waitForHazards(dispatcher, 1)).toMatchObject([{ createdAt }]);
  expect((await getSnapshot(dispatcher)).zones).toHaveLength(1);
});

test('when photo 3 of 5 fails, the zone exists and the photo is retried', async () => {
  await choosePhotos(5);
  cutLinkAtUpload(3);
  await sendReport({ chainage: '10' });
  await screen.findByText(/^Offline/);
  await screen.findByText('3 photos not sent yet');
  expect(await waitForHazards(dispatcher, 1)).toMatchObject([
    { zone: { active: true } },
  ]);

  await app.goOnline();

  await waitForStoredItemCount(0);
  const [hazard] = await waitForHazards(dispatcher, 1);
  expect(hazard.photos).toHaveLength(5);
});

test('after a restart, all queued reports are sent in order', async () => {
  app.goOffline();
  await sendReport({ chainage: '3' });
  await sendReport({ chainage: '1' });
  await app.restartApp('/report');
  await sendReport({ chainage: '2' });

  await app.goOnline();

  expect(await waitForHazards(dispatcher, 3)).toMatchObject([
    { km: 3 },
    { km: 1 },
    { km: 2 },
  ]);
});

describe('a report that the server refuses', () => {
  beforeEach(async () => {
    app.goOffline();
    await choosePhotos(1);
    await sendReport({ chainage: '35', risk: 'Low' });
    await sendReport({ chainage: '5', risk: 'Low' });
    await server.admin.patchJson(`/lines/${line.id}`, { endKm: 30 });
    await app.goOnline();
    await pressButton(/1 item could not be sent/);
  });

  test('stays visible with the reason, and the next is sent', async () => {
    expect(
      await screen.findByText(/must lie within the line/)
    ).toBeOnTheScreen();
    expect(await waitForHazards(dispatcher, 1)).toMatchObject([{ km: 5 }]);
  });

  test('can be edited, and is then sent with its photo and original time', async () => {
    const createdAt = toIsoInstant(server.getNowMs());
    await app.advanceTime(60_000);
    await pressButton('Edit');
    await enterText('Chainage', '25');
    await pressButton('Send report');

    await screen.findByText('Everything is sent');
    const [, hazard] = await waitForHazards(dispatcher, 2);
    expect(hazard).toMatchObject({
      km: 25,
      createdAt,
      photos: [expect.any(String)],
    });
  });

  test('can be discarded with its photo', async () => {
    await pressButton('Discard');
    await pressButton('Yes, discard');
    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

test("another user on the device neither sends nor loses the first user's reports", async () => {
  const colleague = await createTestUser(server, {
    role: 'inspector',
    lineId: line.id,
  });
  app.goOffline();
  await sendReport({ chainage: '1' });
  await signOut();
  await app.goOnline();

  await signInWithCode(server, colleague.user.email);
  await sendReport({ chainage: '2' });
  await screen.findByText(/^Report sent/);
  await signOut();
  await signInWithCode(server, inspector.user.email);

  expect(await waitForHazards(dispatcher, 2)).toMatchObject([
    { km: 2, reporterId: colleague.user.id },
    { km: 1, reporterId: inspector.user.id },
  ]);
});

test('a high-risk report on a stalled link shows its warning after a second', async () => {
  app.link.stallLink();
  await sendReport({ chainage: '10' });
  await app.advanceTime(1000);
  expect(screen.getByText(/Trains have not been warned/)).toBeOnTheScreen();
});

test('My reports shows that the dispatcher closed a report', async () => {
  await sendReport({ chainage: '10' });
  await screen.findByText('New zone');
  const [hazard] = await waitForHazards(dispatcher, 1);
  await dispatcher.postJson(`/hazards/${hazard.id}/close`);
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});
