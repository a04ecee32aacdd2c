import {
  type Line,
  lineSchema,
  type ServerEvents,
  type Snapshot,
  snapshotSchema,
} from '@railhead/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { okAsync } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../adapters/system';
import { type ApiClient, TRANSFER_TIMEOUT_MS } from '../api/api-client';
import type { AppError, AppResult } from '../errors/app-error';
import type { AppSocket } from '../realtime/app-socket';
import type { LineCache } from './line-cache';
import { LineReplica, type LiveLine } from './line-replica';
import {
  applyAlarm,
  applyOrder,
  applyReceipt,
  applyTrain,
  applyWorkSite,
  applyZone,
  type LineRecords,
} from './snapshot-changes';

/** `live` needs a connected socket and a snapshot fetched since it connected. */
export type ConnectionStatus = 'connecting' | 'live' | 'offline';

export interface LineSyncState {
  readonly connection: ConnectionStatus;
  /** Null for an administrator, and until the cache or the server supplies it. */
  readonly liveLine: LiveLine | null;
  /** The newest `liveLine` that is on disk. */
  readonly storedLine: LiveLine | null;
  /** The failure of the newest snapshot request. */
  readonly error: AppError | null;
  /** Server time at which `liveLine` was last known to be current. */
  readonly syncedAtMs: number;
  /** Server clock minus device clock. */
  readonly clockOffsetMs: number;
}

interface LineSynchronizerOptions {
  readonly lineId: string | null;
  readonly api: ApiClient;
  readonly socket: AppSocket;
  readonly clock: Clock;
  readonly cache: LineCache;
  /** Called after each synchronization, when events may have been missed. */
  readonly onSynchronized: () => void;
}

/** Keeps the user's line current from snapshots and socket events. */
export class LineSynchronizer {
  readonly store = createStore<LineSyncState>(() => ({
    connection: 'connecting',
    liveLine: null,
    storedLine: null,
    error: null,
    syncedAtMs: 0,
    clockOffsetMs: 0,
  }));

  private readonly replica = new LineReplica();
  private activeRequest: AbortController | null = null;
  private isRefreshQueued = false;

  constructor(private readonly options: LineSynchronizerOptions) {
    this.watchConnection();
    this.watchRecords();
  }

  /** The device clock, corrected by its last measured offset from the server. */
  getServerNowMs(): number {
    return this.options.clock.getNowMs() + this.store.getState().clockOffsetMs;
  }

  async restoreCache(): Promise<void> {
    const cached = await this.options.cache.readLine();
    if (!cached || this.replica.liveLine) return;
    this.replica.setSnapshot(cached.line, cached.snapshot);
    this.store.setState({ syncedAtMs: Date.parse(cached.snapshot.serverTime) });
    await this.publishRecords();
  }

  /** Fetches the snapshot. A call during a request queues one more request. */
  async refreshSnapshot(): Promise<void> {
    this.isRefreshQueued = this.activeRequest !== null;
    if (this.isRefreshQueued) return;

    const request = new AbortController();
    this.activeRequest = request;
    const result = await this.loadSnapshot(request.signal);
    if (request.signal.aborted) return;
    this.activeRequest = null;

    const isLive = result.isOk() && this.options.socket.connected;
    this.store.setState({
      connection: isLive ? 'live' : 'offline',
      error: result.isErr() ? result.error : null,
    });
    if (result.isOk()) this.options.onSynchronized();
    if (this.isRefreshQueued) await this.refreshSnapshot();
  }

  private watchConnection(): void {
    this.options.socket
      .on('connect', () => {
        // A request from before the reconnect may be waiting on a dead link.
        this.activeRequest?.abort();
        this.activeRequest = null;
        void this.refreshSnapshot();
      })
      .on('disconnect', (reason) => {
        this.store.setState({
          connection:
            reason === 'io client disconnect' ? 'connecting' : 'offline',
        });
      })
      .on('connect_error', () => this.store.setState({ connection: 'offline' }))
      .on('heartbeat', (heartbeat) => this.handleHeartbeat(heartbeat))
      .on('line:changed', () => void this.refreshSnapshot());
  }

  private watchRecords(): void {
    this.options.socket
      .on('train:changed', ({ revision, train }) =>
        this.addChange(revision, applyTrain, train)
      )
      .on('zone:changed', ({ revision, zone }) =>
        this.addChange(revision, applyZone, zone)
      )
      .on('work-site:changed', ({ revision, workSite }) =>
        this.addChange(revision, applyWorkSite, workSite)
      )
      .on('alarm:changed', ({ revision, alarm }) =>
        this.addChange(revision, applyAlarm, alarm)
      )
      .on('order:new', ({ revision, order }) =>
        this.addChange(revision, applyOrder, order)
      )
      .on('order:changed', ({ revision, order }) =>
        this.addChange(revision, applyOrder, order)
      )
      .on('order:status', ({ revision, receipt }) =>
        this.addChange(revision, applyReceipt, receipt)
      )
      .on('order:overdue', ({ revision, receipt }) =>
        this.addChange(revision, applyReceipt, receipt)
      )
      .on('position', (positions) => {
        this.replica.addPositions(positions);
        this.publishPositions();
      })
      .on('fix:rejected', (rejections) => {
        this.replica.addFixRejections(rejections);
        this.publishPositions();
      });
  }

  private handleHeartbeat({
    revision,
    serverTime,
  }: ServerEvents['heartbeat']): void {
    const isCurrent =
      revision === this.replica.snapshotRevision &&
      this.store.getState().connection === 'live';
    if (!isCurrent) return void this.refreshSnapshot();

    this.recordServerTime(serverTime, this.options.clock.getNowMs());
    // An offline start warns from the stored positions, which no other event writes.
    void this.publishRecords();
  }

  private loadSnapshot(signal: AbortSignal): AppResult<void> {
    const { api, lineId, clock } = this.options;
    if (lineId === null) return okAsync();

    this.replica.markSnapshotRequested();
    return api
      .sendRequest({
        method: 'GET',
        path: `/lines/${lineId}/snapshot`,
        responseSchema: snapshotSchema,
        signal,
      })
      .andThen((snapshot) => {
        const receivedAtMs = clock.getNowMs();
        return this.loadLine(snapshot, signal).map((line) => {
          if (signal.aborted) return;
          this.replica.setSnapshot(line, snapshot);
          this.recordServerTime(snapshot.serverTime, receivedAtMs);
          void this.publishRecords();
        });
      });
  }

  private loadLine(
    { lineVersion }: Snapshot,
    signal: AbortSignal
  ): AppResult<Line> {
    const knownLine = this.replica.liveLine?.line;
    if (knownLine?.version === lineVersion) return okAsync(knownLine);
    const { api, lineId } = this.options;
    return api.sendRequest({
      method: 'GET',
      path: `/lines/${lineId}`,
      responseSchema: lineSchema,
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
    });
  }

  private recordServerTime(serverTime: string, receivedAtMs: number): void {
    const syncedAtMs = Date.parse(serverTime);
    this.store.setState({
      syncedAtMs,
      clockOffsetMs: syncedAtMs - receivedAtMs,
    });
  }

  private addChange<Item>(
    revision: number,
    applyRecord: (records: LineRecords, record: Item) => LineRecords,
    record: Item
  ): void {
    this.replica.addChange({
      revision,
      applyChange: (records) => applyRecord(records, record),
    });
    void this.publishRecords();
  }

  /** Runs many times a second, so it does not compare the records. */
  private publishPositions(): void {
    const previous = this.store.getState().liveLine;
    const next = this.replica.liveLine;
    if (!previous || !next) return;
    const { positions, fixRejections } = next;
    this.store.setState({
      liveLine: replaceEqualDeep(previous, {
        ...previous,
        positions,
        fixRejections,
      }),
    });
  }

  private publishLiveLine(): void {
    const next = this.replica.liveLine;
    if (!next) return;
    // Equal records keep their identity, so their subscribers do not render.
    // `line` is too large to compare, and already has a stable identity.
    const previous = { ...this.store.getState().liveLine, line: next.line };
    this.store.setState({ liveLine: replaceEqualDeep(previous, next) });
  }

  private async publishRecords(): Promise<void> {
    this.publishLiveLine();
    const { liveLine, syncedAtMs } = this.store.getState();
    if (
      liveLine &&
      (await this.options.cache.writeLine(liveLine, syncedAtMs))
    ) {
      this.store.setState({ storedLine: liveLine });
    }
  }
}
