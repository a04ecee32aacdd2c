import { randomUUID } from 'node:crypto';

import { readBody } from '@railhead/dev-support/api-session';

import {
  createSoftwareAuthenticator,
  registerPasskey,
} from '../../support/software-authenticator.ts';
import {
  createInspectedLine,
  createPhotoImage,
  reportTestHazard,
} from '../../support/test-hazard.ts';
import {
  createFixReading,
  createTestCrew,
  createTestTrain,
  createTestUser,
  getSnapshot,
} from '../../support/test-line.ts';
import { issueTestOrder } from '../../support/test-orders.ts';
import { approveTestPlan, submitTestPlan } from '../../support/test-plans.ts';
import { createTestTrip, TRIP_DATE } from '../../support/test-trips.ts';

export const LINE_ROLES = ['dispatcher', 'unit', 'inspector', 'driver'];

export const TEST_IMAGE = await createPhotoImage().toBuffer();

export function createFileForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'file');
  return form;
}

/** A line with one train, and a signed-in user of each role in `sessions`. */
export async function createStaffedLine(server) {
  const { line, dispatcher, inspector } = await createInspectedLine(server);
  const { train, driver } = await createTestTrain(server, line);
  const unit = await createTestCrew(server, line);
  const admin = await createTestUser(server, { role: 'admin' });
  return {
    line,
    train,
    sessions: { dispatcher, unit, inspector, driver, admin },
  };
}

/** Adds one record of every kind to a staffed line. Needs an uploaded seal. */
export async function createRecords(server, { line, train, sessions }) {
  const { dispatcher, unit: crew, inspector, driver } = sessions;
  const plan = await submitTestPlan(crew);
  const workSite = await approveTestPlan({ crew, dispatcher });
  const order = await issueTestOrder({ dispatcher, train });
  const trip = await createTestTrip({ line, train, dispatcher });
  const hazard = await reportTestHazard(inspector);
  const photoId = randomUUID();
  readBody(
    await inspector.http.put(
      `/hazards/${hazard.id}/photos/${photoId}`,
      createFileForm(TEST_IMAGE)
    )
  );

  const fix = createFixReading(line, hazard.km, server.getNowMs());
  await driver.postJson('/fixes', { trainId: train.id, fixes: [fix] });
  const { alarms } = await getSnapshot(dispatcher);
  const { verificationUrl } = await dispatcher.getJson(
    `/orders/${order.id}/document`
  );
  const passkey = readBody(
    await registerPasskey(dispatcher, createSoftwareAuthenticator())
  );

  return {
    line,
    train,
    fix,
    /** The values of the placeholders in the paths of the access table. */
    ids: {
      alarm: alarms[0].id,
      date: TRIP_DATE,
      hazard: hazard.id,
      line: line.id,
      order: order.id,
      passkey: passkey.id,
      photo: photoId,
      plan: plan.id,
      table: 'tunnels',
      token: verificationUrl.split('/').at(-1),
      train: train.id,
      trip: trip.id,
      tunnel: line.tunnels[0].id,
      unit: crew.user.unitId,
      user: driver.user.id,
      workSite: workSite.id,
      zone: hazard.zone.id,
    },
  };
}
