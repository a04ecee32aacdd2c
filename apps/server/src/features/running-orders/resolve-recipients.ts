import type { Train } from '@railhead/contracts';
import { difference } from 'es-toolkit';
import { Any } from 'typeorm';

import { InvalidFieldError } from '../../core/errors/request-error.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';
import { TrainEntity } from '../trains/train.entities.ts';

/** The union of both lists. Only a train that is not inherited must be in service. */
export async function resolveRecipients(
  { manager, lineId }: LineTransaction,
  requestedTrainIds: readonly string[],
  inheritedTrainIds: readonly string[] = []
): Promise<Train[]> {
  const trains = await manager.find(TrainEntity, {
    where: [
      { lineId, id: Any(requestedTrainIds), active: true },
      { lineId, id: Any(inheritedTrainIds) },
    ],
    order: { code: 'ASC' },
  });
  const foundTrainIds = trains.map((train) => train.id);
  if (difference(requestedTrainIds, foundTrainIds).length > 0) {
    throw new InvalidFieldError(
      'trainIds',
      'Choose trains that are in service on this line.'
    );
  }
  return trains;
}
