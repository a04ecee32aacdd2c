import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Train, User } from '@railhead/contracts';

import { WriteRunner } from '../../core/writes/write-runner.ts';
import type {
  LineTransaction,
  WriteTransaction,
} from '../../core/writes/write-transaction.ts';
import { UserChangeHooks } from '../accounts/user-change-hooks.ts';
import { recordDriverRelease } from './driver-assignments.ts';
import { publishTrain } from './publish-train.ts';
import { TrainEntity } from './train.entities.ts';

async function releaseDriver(
  transaction: LineTransaction,
  train: Train
): Promise<void> {
  const { id, code, driverUserId, driverName } = train;
  await transaction.manager.update(TrainEntity, { id }, { driverUserId: null });
  await recordDriverRelease(transaction, train);
  await transaction.recordAudit({
    action: 'train.updated',
    subjectId: id,
    trainIds: [id],
    summary: `Took driver ${driverName} off train ${code}, because the account changed`,
  });
  publishTrain(
    transaction,
    { ...train, driverUserId: null, driverName: null },
    driverUserId
  );
}

/** Keeps a train consistent with the account of its driver. */
@Injectable()
export class DriverChangeHandler implements OnModuleInit {
  constructor(
    private readonly hooks: UserChangeHooks,
    private readonly writeRunner: WriteRunner
  ) {}

  onModuleInit(): void {
    this.hooks.addHook((transaction, { current }) =>
      this.updateDrivenTrain(transaction, current)
    );
  }

  private async updateDrivenTrain(
    parent: WriteTransaction,
    user: User
  ): Promise<void> {
    const train = await parent.manager.findOneBy(TrainEntity, {
      driverUserId: user.id,
    });
    if (!train) return;

    const canDrive =
      user.active && user.role === 'driver' && user.lineId === train.lineId;
    await this.writeRunner.runNestedLineWrite(
      parent,
      train.lineId,
      async (transaction) => {
        // A driver who stays can have a new name.
        if (canDrive) publishTrain(transaction, train, user.id);
        else await releaseDriver(transaction, train);
      }
    );
  }
}
