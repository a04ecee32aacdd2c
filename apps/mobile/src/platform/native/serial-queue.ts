import { Mutex } from 'es-toolkit/promise';

type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  const mutex = new Mutex();
  return async (task) => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
