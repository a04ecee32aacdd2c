import {
  type Contact,
  contactSchema,
  type Train,
  trainSchema,
  type TrainSettings,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { TrainRepository } from '../domain/train-repository';

export class HttpTrainRepository implements TrainRepository {
  constructor(private readonly api: ApiClient) {}

  updateSettings(trainId: string, body: TrainSettings): AppResult<Train> {
    return this.api.sendRequest({
      method: 'PATCH',
      path: `/trains/${trainId}/settings`,
      body,
      responseSchema: trainSchema,
    });
  }

  takeOffLine(trainId: string, idempotencyKey: string): AppResult<Train> {
    return this.api.sendRequest({
      method: 'POST',
      path: `/trains/${trainId}/take-off-line`,
      idempotencyKey,
      responseSchema: trainSchema,
    });
  }

  getDriverContact(userId: string): AppResult<Contact> {
    return this.api.getJson(`/users/${userId}/contact`, contactSchema);
  }
}
