import {
  type BacklogOutcome,
  backlogOutcomeSchema,
  type FixBacklog,
  type FixEvent,
} from '@railhead/contracts';

import type { Unsubscribe } from '@/core/adapters/system';
import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  type AppSocket,
} from '@/core/realtime/app-socket';

import type { FixRepository } from '../domain/fix-repository';

/** A backlog travels over HTTP, so it never queues in front of a live fix on the socket. */
export class ServerFixRepository implements FixRepository {
  constructor(
    private readonly socket: AppSocket,
    private readonly api: ApiClient
  ) {}

  async sendFix(fix: FixEvent): Promise<boolean> {
    // Socket.IO would queue the fix in memory and send it before the current one.
    if (!this.socket.connected) return false;
    return this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('fix', fix)
      .then(({ ok }) => ok)
      .catch(() => false);
  }

  uploadBacklog(backlog: FixBacklog): AppResult<BacklogOutcome> {
    return this.api.sendRequest({
      method: 'POST',
      path: '/fixes',
      body: backlog,
      responseSchema: backlogOutcomeSchema,
    });
  }

  isConnected(): boolean {
    return this.socket.connected;
  }

  watchConnected(listener: () => void): Unsubscribe {
    this.socket.on('connect', listener);
    return () => void this.socket.off('connect', listener);
  }
}
