import { errAsync, ResultAsync } from 'neverthrow';

import {
  ApiError,
  NetworkError,
  UnexpectedResponseError,
} from '@/core/errors/app-error';
import { computeRetryDelayMs } from '@/core/outbox/retry-policy';

import { createRefusal, PHOTO, startTestOutbox } from './test-outbox.ts';

const NO_CONNECTION = errAsync(new NetworkError());

/** Queues `/a`, which gets `response`, and then the unrelated `/b`. */
async function startWithFailure(response) {
  const device = await startTestOutbox({ responses: { '/a': response } });
  await device.enqueuePath('/a');
  await device.enqueuePath('/b');
  return device;
}

test.each([
  ['no connection', NO_CONNECTION],
  ['status 429', createRefusal(429)],
  ['status 503', createRefusal(503)],
  ["a proxy's 502 page", errAsync(new UnexpectedResponseError(502))],
])(
  'after %s the items are retried in order without limit',
  async (_name, response) => {
    const device = await startWithFailure(response);
    await device.advanceTime(...Array(50).fill(30_000));

    delete device.responses['/a'];
    await device.advanceTime(30_000);

    expect(device.sentPaths).toEqual(['/a', '/b']);
  }
);

test('the retry delay doubles up to 8 seconds', () => {
  expect([1, 2, 4, 5, 5000].map(computeRetryDelayMs)).toEqual([
    1000, 2000, 8000, 8000, 8000,
  ]);
});

test('an item that the server applied long ago leaves the outbox', async () => {
  const device = await startWithFailure(
    errAsync(new ApiError(409, { code: 'already_applied', message: 'Saved.' }))
  );
  expect(device.listItems()).toEqual([]);
});

test('every attempt carries the same idempotency key', async () => {
  const device = await startWithFailure(NO_CONNECTION);
  const { id } = device.listItems()[0];
  expect(device.requests.map((request) => request.idempotencyKey)).toEqual([
    id,
    id,
  ]);
});

test.each([
  [
    'a restored network',
    ({ adapters }) => adapters.system.emitNetworkRestored(),
  ],
  ['a reconnected socket', ({ socket }) => socket.emit('connect')],
])('%s skips the retry delay', async (_name, emitEvent) => {
  const device = await startWithFailure(NO_CONNECTION);
  delete device.responses['/a'];
  await device.runAction(() => emitEvent(device));
  expect(device.sentPaths).toEqual(['/a', '/b']);
});

test('an item holds later items until its third 500', async () => {
  const device = await startWithFailure(createRefusal(500));
  expect(device.sentPaths).toEqual([]);
  await device.advanceTime(1000);
  expect(device.sentPaths).toEqual(['/b']);
});

test.each([
  ['status 500', createRefusal(500)],
  ["a captive portal's page", errAsync(new UnexpectedResponseError(200))],
  ["a proxy's 404 page", errAsync(new UnexpectedResponseError(404))],
])(
  'an item that repeatedly gets %s is retained and flagged',
  async (_name, response) => {
    const device = await startWithFailure(response);
    await device.advanceTime(1000);
    expect(device.listItems()).toMatchObject([
      { title: '/a', status: 'failing' },
    ]);
  }
);

test('a flagged item is sent once the server recovers', async () => {
  const device = await startWithFailure(createRefusal(500));
  await device.advanceTime(1000);
  delete device.responses['/a'];
  await device.advanceTime(30_000);
  expect(device.sentPaths).toEqual(['/b', '/a']);
});

test('a 401 pauses sending and retains the items', async () => {
  const device = await startWithFailure(createRefusal(401));
  await device.advanceTime(30_000);
  expect(device.requests).toHaveLength(1);
  expect(device.listItems()).toMatchObject([
    { status: 'queued' },
    { status: 'queued' },
  ]);
});

test('an upload in progress does not delay a later write', async () => {
  const pendingResponse = new ResultAsync(new Promise(() => {}));
  const device = await startTestOutbox({
    responses: { '/photo': pendingResponse },
  });
  await device.enqueuePath('/photo', { file: PHOTO });
  await device.enqueuePath('/hazard');
  expect(device.sentPaths).toEqual(['/hazard']);
});

test('an upload waits for the write of its record', async () => {
  const device = await startTestOutbox({
    responses: { '/hazard': NO_CONNECTION },
  });
  await device.enqueuePath('/hazard');
  await device.enqueuePath('/photo', { recordId: '/hazard', file: PHOTO });
  delete device.responses['/hazard'];
  await device.advanceTime(1000);
  expect(device.sentPaths).toEqual(['/hazard', '/photo']);
});
