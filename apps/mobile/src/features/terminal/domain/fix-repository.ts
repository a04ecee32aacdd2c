import type { BacklogOutcome, FixBacklog, FixEvent } from '@railhead/contracts';

import type { Unsubscribe } from '@/core/adapters/system';
import type { AppResult } from '@/core/errors/app-error';

export interface FixRepository {
  /** Resolves with true once the server has accepted or rejected `fix`. */
  sendFix(fix: FixEvent): Promise<boolean>;
  uploadBacklog(backlog: FixBacklog): AppResult<BacklogOutcome>;
  isConnected(): boolean;
  watchConnected(listener: () => void): Unsubscribe;
}
