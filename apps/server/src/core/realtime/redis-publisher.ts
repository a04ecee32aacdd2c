import { Redis } from 'ioredis';

const PUBLISH_TIMEOUT_MS = 3000;
/** Exceeds the 5 s for which the streams adapter blocks in `XREAD`. */
const READ_TIMEOUT_MS = 8000;
const RECONNECT_DELAY_MS = 1000;

/**
 * Fails a command at once while Redis is unreachable. The streams adapter emits
 * to the sockets of this instance only after its `XADD` has settled.
 */
export class RedisPublisher extends Redis {
  constructor(url: string) {
    super(url, {
      retryStrategy: () => RECONNECT_DELAY_MS,
      enableOfflineQueue: false,
      maxRetriesPerRequest: 0,
      socketTimeout: PUBLISH_TIMEOUT_MS,
    });
  }

  /** The adapter reads from duplicates, and repeats a failed read without a delay. */
  override duplicate(): Redis {
    return super.duplicate({
      enableOfflineQueue: true,
      maxRetriesPerRequest: null,
      socketTimeout: READ_TIMEOUT_MS,
    });
  }
}
