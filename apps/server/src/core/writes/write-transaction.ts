import type { LineChanges } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import type { EntityManager } from 'typeorm';

import type { Actor } from '../access/actor.ts';
import { insertRows } from '../database/insert-rows.ts';
import type { EventPublisher } from '../realtime/event-publisher.ts';
import { AuditEntryEntity } from './audit-entry.entity.ts';
import type { LineStateEntity } from './line-state.entity.ts';

/** Matches the audit actions and event names of orders and their receipts. */
const ORDER_CHANGE_NAME = /^order[.:]/;

interface AuditDetails {
  /** `<record>.<past participle>`, such as `order.issued`. */
  readonly action: string;
  readonly subjectId: string;
  /** The sentence that the event log shows. Never contains contact data. */
  readonly summary: string;
  readonly trainIds?: readonly string[];
  /** Defaults to the actor of the transaction. */
  readonly actor?: Actor | null;
}

interface TransactionOptions {
  readonly manager: EntityManager;
  readonly actor: Actor | null;
  readonly nowMs: number;
}

export class WriteTransaction {
  /**
   * Every query inside the transaction must use this manager. Another
   * connection may never become free while other writers wait for the lock.
   */
  readonly manager: EntityManager;
  readonly actor: Actor | null;
  readonly nowMs: number;
  /** `nowMs` as an ISO 8601 instant. */
  readonly now: string;
  readonly lineId: string | null = null;
  private readonly commitCallbacks: (() => void)[] = [];

  constructor({ manager, actor, nowMs }: TransactionOptions) {
    this.manager = manager;
    this.actor = actor;
    this.nowMs = nowMs;
    this.now = toIsoInstant(nowMs);
  }

  async recordAudit(...entries: readonly AuditDetails[]): Promise<void> {
    const rows = entries.map(
      ({ actor = this.actor, trainIds = [], ...details }) => ({
        ...details,
        trainIds: [...trainIds],
        lineId: this.lineId,
        occurredAt: this.now,
        actorId: actor?.id ?? null,
        actorName: actor?.name ?? null,
      })
    );
    await insertRows(this.manager, AuditEntryEntity, rows);
  }

  runAfterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }

  notifyCommitted(): void {
    for (const callback of this.commitCallbacks) callback();
  }
}

/** A transaction that holds the lock of one line. */
export class LineTransaction extends WriteTransaction {
  override readonly lineId: string;
  /** The audit actions and event names of this transaction. */
  private readonly changeNames: string[] = [];

  constructor(
    options: TransactionOptions,
    /** The state before this transaction. */
    readonly baseState: LineStateEntity,
    private readonly publisher: EventPublisher
  ) {
    super(options);
    this.lineId = baseState.lineId;
  }

  /** An audit entry or a published event advances the revision, once. */
  get revision(): number {
    const { revision } = this.baseState;
    return this.changeNames.length > 0 ? revision + 1 : revision;
  }

  /** An order that affects a work site must also publish `line:changed`. */
  get inputsRevision(): number {
    return this.changeNames.every((name) => ORDER_CHANGE_NAME.test(name))
      ? this.baseState.inputsRevision
      : this.revision;
  }

  override recordAudit(...entries: readonly AuditDetails[]): Promise<void> {
    this.changeNames.push(...entries.map(({ action }) => action));
    return super.recordAudit(...entries);
  }

  /** Emits `change` with the new revision after the commit. */
  publishEvent<Name extends keyof LineChanges>(
    rooms: readonly string[],
    name: Name,
    change: LineChanges[Name]
  ): void {
    this.changeNames.push(name);
    const payload = { revision: this.revision, ...change };
    this.runAfterCommit(() =>
      this.publisher.emitEvent<keyof LineChanges>(rooms, name, payload)
    );
  }
}
