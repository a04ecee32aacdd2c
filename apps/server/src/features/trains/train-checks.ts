import type { Train } from '@railhead/contracts';
import { type EntityManager, IsNull, Not, Raw } from 'typeorm';

import {
  InvalidFieldError,
  InvalidStateError,
} from '../../core/errors/request-error.ts';
import { UserEntity } from '../accounts/account.entities.ts';
import { TrainEntity, TrainStateEntity } from './train.entities.ts';

export type TrainFields = Omit<Train, 'driverName'>;

async function assertCodeAvailable(
  manager: EntityManager,
  { id, lineId, code }: TrainFields
): Promise<void> {
  const isTaken = await manager.existsBy(TrainEntity, {
    id: Not(id),
    lineId,
    code: Raw((column) => `lower(${column}) = lower(:code)`, { code }),
  });
  if (isTaken) {
    throw new InvalidStateError(
      'code_taken',
      'This line already has a train with this code.'
    );
  }
}

async function assertDriverAvailable(
  manager: EntityManager,
  { id, lineId, driverUserId }: TrainFields
): Promise<void> {
  if (driverUserId === null) return;

  const isDriverOfLine = await manager.existsBy(UserEntity, {
    id: driverUserId,
    role: 'driver',
    lineId,
    active: true,
  });
  if (!isDriverOfLine) {
    throw new InvalidFieldError(
      'driverUserId',
      'Choose an active driver of this line.'
    );
  }

  const otherTrain = await manager.findOneBy(TrainEntity, {
    id: Not(id),
    driverUserId,
  });
  if (otherTrain) {
    throw new InvalidStateError(
      'driver_taken',
      `This driver already drives train ${otherTrain.code}. Take them off that train first.`
    );
  }
}

/** Deactivation would hide an obstacle from every diagram and warning. */
async function assertOffLine(
  manager: EntityManager,
  trainId: string
): Promise<void> {
  const isOnLine = await manager.existsBy(TrainStateEntity, {
    trainId,
    position: Not(IsNull()),
  });
  if (isOnLine) {
    throw new InvalidStateError(
      'train_on_line',
      'This train is still on the line. A dispatcher must take it off the line first.'
    );
  }
}

/** Refuses `train` if it conflicts with the stored trains, users or positions. */
export async function assertTrainValid(
  manager: EntityManager,
  train: TrainFields
): Promise<void> {
  await assertCodeAvailable(manager, train);
  await assertDriverAvailable(manager, train);
  if (!train.active) await assertOffLine(manager, train.id);
}
