import { setImmediate } from 'node:timers/promises';

import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';

import type { Actor } from '../access/actor.ts';
import { Clock } from '../clock/clock.ts';
import { acquireNamedLock } from '../database/named-lock.ts';
import { NotFoundError } from '../errors/request-error.ts';
import { EventPublisher } from '../realtime/event-publisher.ts';
import { applyOnce } from './apply-once.ts';
import { LineStateEntity } from './line-state.entity.ts';
import type { WriteRequest } from './write-request.ts';
import { LineTransaction, WriteTransaction } from './write-transaction.ts';

async function lockLine(
  manager: EntityManager,
  lineId: string
): Promise<LineStateEntity> {
  const [lineState] = await manager.query<LineStateEntity[]>(
    `SELECT line_id AS "lineId", revision, inputs_revision AS "inputsRevision"
     FROM line_state WHERE line_id = $1 FOR UPDATE`,
    [lineId]
  );
  if (!lineState) throw new NotFoundError('line');
  return lineState;
}

async function saveRevision({
  manager,
  lineId,
  revision,
  inputsRevision,
  baseState,
}: LineTransaction): Promise<void> {
  if (revision === baseState.revision) return;
  await manager.update(
    LineStateEntity,
    { lineId },
    { revision, inputsRevision }
  );
}

/** The write path: lock, check the idempotency key, apply, commit, then emit. */
@Injectable()
export class WriteRunner implements BeforeApplicationShutdown {
  private readonly activeTransactions = new Set<Promise<unknown>>();

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly publisher: EventPublisher
  ) {}

  async runLineWrite<Result>(
    { actor, idempotency }: WriteRequest<Actor | null>,
    lineId: string,
    applyChange: (transaction: LineTransaction) => Promise<Result>
  ): Promise<Result> {
    const committed = await this.runTransaction(async (manager) => {
      const transaction = await this.beginLineTransaction(
        manager,
        actor,
        lineId
      );
      const result = await applyOnce(transaction, idempotency, () =>
        applyChange(transaction)
      );
      await saveRevision(transaction);
      return { transaction, result };
    });
    committed.transaction.notifyCommitted();
    return committed.result;
  }

  /** Writes records that belong to no line, such as users, under one global lock. */
  async runGlobalWrite<Result>(
    { actor, idempotency }: WriteRequest<Actor | null>,
    applyChange: (transaction: WriteTransaction) => Promise<Result>
  ): Promise<Result> {
    const committed = await this.runTransaction(async (manager) => {
      await acquireNamedLock(manager, 'global-write');
      const transaction = new WriteTransaction({
        manager,
        actor,
        nowMs: this.clock.getNowMs(),
      });
      const result = await applyOnce(transaction, idempotency, () =>
        applyChange(transaction)
      );
      return { transaction, result };
    });
    committed.transaction.notifyCommitted();
    return committed.result;
  }

  /** Changes a line as part of the global write `parent`; both commit together. */
  async runNestedLineWrite(
    parent: WriteTransaction,
    lineId: string,
    applyChange: (transaction: LineTransaction) => Promise<void>
  ): Promise<void> {
    const transaction = await this.beginLineTransaction(
      parent.manager,
      parent.actor,
      lineId
    );
    await applyChange(transaction);
    await saveRevision(transaction);
    parent.runAfterCommit(() => transaction.notifyCommitted());
  }

  /** Nest closes the sockets next, which would discard pending acknowledgements. */
  async beforeApplicationShutdown(): Promise<void> {
    await Promise.allSettled(this.activeTransactions);
    await setImmediate();
  }

  private runTransaction<Result>(
    runQueries: (manager: EntityManager) => Promise<Result>
  ): Promise<Result> {
    const result = this.dataSource.transaction(runQueries);
    this.activeTransactions.add(result);
    return result.finally(() => this.activeTransactions.delete(result));
  }

  private async beginLineTransaction(
    manager: EntityManager,
    actor: Actor | null,
    lineId: string
  ): Promise<LineTransaction> {
    const lineState = await lockLine(manager, lineId);
    // The time is read under the lock so that it increases with the revision.
    const nowMs = this.clock.getNowMs();
    return new LineTransaction(
      { manager, actor, nowMs },
      lineState,
      this.publisher
    );
  }
}
