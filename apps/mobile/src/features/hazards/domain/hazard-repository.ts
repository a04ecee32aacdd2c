import type {
  CloseHazard,
  ConfirmZone,
  Hazard,
  HazardQuery,
  Page,
  UnwarnedTrain,
} from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface HazardRepository {
  listHazards(query: Partial<HazardQuery>): AppResult<Page<Hazard>>;
  getHazard(id: string): AppResult<Hazard>;
  /** Nearest first. */
  listUnwarnedTrains(id: string): AppResult<readonly UnwarnedTrain[]>;
  raiseRisk(id: string, idempotencyKey: string): AppResult<Hazard>;
  confirmZone(
    id: string,
    bounds: ConfirmZone,
    idempotencyKey: string
  ): AppResult<Hazard>;
  closeHazard(
    id: string,
    input: CloseHazard,
    idempotencyKey: string
  ): AppResult<Hazard>;
}
