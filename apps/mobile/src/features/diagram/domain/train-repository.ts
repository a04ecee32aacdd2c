import type { Contact, Train, TrainSettings } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface TrainRepository {
  updateSettings(trainId: string, settings: TrainSettings): AppResult<Train>;
  takeOffLine(trainId: string, idempotencyKey: string): AppResult<Train>;
  getDriverContact(userId: string): AppResult<Contact>;
}
