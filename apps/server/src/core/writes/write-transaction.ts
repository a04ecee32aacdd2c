import type { LineChanges } from '@railhead/contracts';
import { toIsoInstant } from '@railhead/domain';
import type { EntityManager } from 'typeorm';

import type { Actor } from '../access/actor.ts';
import type { EventPublisher } from '../realtime/event-publisher.ts';
import { AuditEntryEntity } from './audit-entry.entity.ts';
import type { LineStateEntity } from './line-state.entity.ts';

interface AuditDetails {
  /** `<record>.<past participle>`, such as `order.issued`. */
  readonly action: string;
  readonly subjectId: string;
  /** The sentence that the event log shows. Never contains contact data. */
  readonly summary: string;
  readonly trainIds?: readonly string[];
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

  async recordAudit({
    trainIds = [],
    ...details
  }: AuditDetails): Promise<void> {
    await this.manager.insert(AuditEntryEntity, {
      ...details,
      trainIds: [...trainIds],
      lineId: this.lineId,
      occurredAt: this.now,
      actorId: this.actor?.id ?? null,
      actorName: this.actor?.name ?? null,
    });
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
  /** The revision before this transaction; the key for caches of line state. */
  readonly baseRevision: number;
  private hasChanges = false;

  constructor(
    options: TransactionOptions,
    lineState: LineStateEntity,
    private readonly publisher: EventPublisher
  ) {
    super(options);
    this.lineId = lineState.lineId;
    this.baseRevision = lineState.revision;
  }

  /** An audit entry or a published event advances the revision, once. */
  get revision(): number {
    return this.hasChanges ? this.baseRevision + 1 : this.baseRevision;
  }

  override recordAudit(details: AuditDetails): Promise<void> {
    this.hasChanges = true;
    return super.recordAudit(details);
  }

  /** Emits `change` with the new revision after the commit. */
  publishEvent<Name extends keyof LineChanges>(
    rooms: readonly string[],
    name: Name,
    change: LineChanges[Name]
  ): void {
    this.hasChanges = true;
    const payload = { revision: this.revision, ...change };
    this.runAfterCommit(() =>
      this.publisher.emitEvent<keyof LineChanges>(rooms, name, payload)
    );
  }
}
