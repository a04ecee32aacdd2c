import { MS_PER_HOUR, MS_PER_MINUTE } from '@railhead/domain';
import { afterAll, expect, test } from 'vitest';

import { createUniqueEmail } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function requestCode(email = createUniqueEmail()) {
  await server.http.post('/auth/codes', { email });
  return { email, code: await server.readSignInCode(email) };
}

async function requestCodes(email, count) {
  for (let index = 0; index < count; index++) await requestCode(email);
}

function submitCode(credentials) {
  return server.http.post('/auth/sessions', credentials);
}

function submitWrongCode({ email, code }) {
  return submitCode({ email, code: code === '000000' ? '111111' : '000000' });
}

test('a first sign-in creates a user without a role', async () => {
  const response = await submitCode(await requestCode());
  expect(response.data.user).toMatchObject({ role: null, lineId: null });
});

test('known and unknown addresses get the same response', async () => {
  const known = await server.http.post('/auth/codes', {
    email: server.admin.user.email,
  });
  const unknown = await server.http.post('/auth/codes', {
    email: createUniqueEmail(),
  });
  expect([known.status, known.data]).toEqual([202, '']);
  expect([unknown.status, unknown.data]).toEqual([202, '']);
});

test('the case and padding of an address are ignored', async () => {
  const { email, code } = await requestCode();
  const response = await submitCode({
    email: ` ${email.toUpperCase()} `,
    code,
  });
  expect(response.data.user.email).toBe(email);
});

test('a wrong code is refused', async () => {
  expect(await submitWrongCode(await requestCode())).toMatchObject({
    status: 401,
    data: { code: 'code_wrong' },
  });
});

test('a code submitted twice at once creates one session', async () => {
  const credentials = await requestCode();
  const responses = await Promise.all([
    submitCode(credentials),
    submitCode(credentials),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 401]);
});

test('a code is invalid after 5 wrong attempts', async () => {
  const credentials = await requestCode();
  await Promise.all(
    Array.from({ length: 5 }, () => submitWrongCode(credentials))
  );
  expect((await submitCode(credentials)).data.code).toBe('code_expired');
});

test('a code expires after 10 minutes', async () => {
  const credentials = await requestCode();
  await server.advanceTime(10 * MS_PER_MINUTE);
  expect((await submitCode(credentials)).data.code).toBe('code_expired');
});

test('the 11th code in an hour is refused', async () => {
  const email = createUniqueEmail();
  await requestCodes(email, 10);
  expect((await server.http.post('/auth/codes', { email })).status).toBe(429);
});

test('the 31st code in a day is refused', async () => {
  const email = createUniqueEmail();
  for (let hour = 0; hour < 3; hour++) {
    await requestCodes(email, 10);
    await server.advanceTime(MS_PER_HOUR);
  }
  expect((await server.http.post('/auth/codes', { email })).status).toBe(429);
});
