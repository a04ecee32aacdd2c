import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { errAsync, okAsync } from 'neverthrow';

import { ApiError } from '@/core/errors/app-error';
import { Outbox } from '@/core/outbox/outbox';

import { createTestFile } from '../../support/app/fake-files.ts';
import { createTestAdapters } from '../../support/app/test-adapters.tsx';

export const PHOTO = createTestFile('photo.jpg', 'content', 'image/jpeg');

export function createRefusal(status, message = 'Refused.') {
  return errAsync(new ApiError(status, { code: 'refused', message }));
}

/**
 * A running outbox with a scripted API, which accepts every request whose path
 * has no result in `responses`. Pass the same `adapters` to restart it.
 */
export async function startTestOutbox({
  adapters = createTestAdapters({}),
  user = { id: 'user-1', lineId: 'line-1' },
  responses = {},
} = {}) {
  const requests = [];
  const sentPaths = [];
  const socket = new EventEmitter();
  const outbox = new Outbox({
    ...adapters,
    user,
    socket,
    getServerNowMs: () => adapters.clock.getNowMs(),
    api: {
      sendRequest(request) {
        requests.push(request);
        return responses[request.path] ?? okAsync({});
      },
    },
  });
  outbox.watchSentItems((item) => sentPaths.push(item.request.path));
  const stopSending = outbox.startSending();
  await flushPromises();

  /** Resolves with the result of `action` once the attempts that it starts are over. */
  async function runAction(action) {
    const result = await action();
    await flushPromises();
    return result;
  }

  return {
    outbox,
    adapters,
    socket,
    responses,
    requests,
    sentPaths,
    stopSending,
    runAction,
    listItems: () => outbox.store.getState().items,
    /** By default each path is a record of its own. */
    enqueuePath: (path, fields) =>
      runAction(() =>
        outbox.enqueueItem({
          kind: 'test',
          recordId: path,
          title: path,
          request: { method: 'POST', path },
          ...fields,
        })
      ),
    async advanceTime(...durationsMs) {
      for (const durationMs of durationsMs) {
        await runAction(() => adapters.clock.advanceTime(durationMs));
      }
    },
  };
}
