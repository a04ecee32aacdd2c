import {
  type CloseHazard,
  type ConfirmZone,
  createPageSchema,
  type Hazard,
  type HazardQuery,
  hazardSchema,
  type Page,
  type UnwarnedTrain,
  unwarnedTrainSchema,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { HazardRepository } from '../domain/hazard-repository';

const hazardPageSchema = createPageSchema(hazardSchema);
const unwarnedTrainPageSchema = createPageSchema(unwarnedTrainSchema);

export class HttpHazardRepository implements HazardRepository {
  constructor(private readonly api: ApiClient) {}

  listHazards(query: Partial<HazardQuery>): AppResult<Page<Hazard>> {
    return this.api.getJson('/hazards', hazardPageSchema, query);
  }

  getHazard(id: string): AppResult<Hazard> {
    return this.api.getJson(`/hazards/${id}`, hazardSchema);
  }

  listUnwarnedTrains(id: string): AppResult<readonly UnwarnedTrain[]> {
    return this.api
      .getJson(`/hazards/${id}/unwarned-trains`, unwarnedTrainPageSchema)
      .map((page) => page.items);
  }

  raiseRisk(id: string, idempotencyKey: string): AppResult<Hazard> {
    return this.postAction(`/hazards/${id}/raise-risk`, {}, idempotencyKey);
  }

  confirmZone(
    id: string,
    bounds: ConfirmZone,
    idempotencyKey: string
  ): AppResult<Hazard> {
    return this.postAction(
      `/hazards/${id}/confirm-zone`,
      bounds,
      idempotencyKey
    );
  }

  closeHazard(
    id: string,
    input: CloseHazard,
    idempotencyKey: string
  ): AppResult<Hazard> {
    return this.postAction(`/hazards/${id}/close`, input, idempotencyKey);
  }

  private postAction(
    path: string,
    body: object,
    idempotencyKey: string
  ): AppResult<Hazard> {
    return this.api.sendRequest({
      method: 'POST',
      path,
      body,
      idempotencyKey,
      responseSchema: hazardSchema,
    });
  }
}
