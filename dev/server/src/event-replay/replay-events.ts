import {
  type ClientToServerEvents,
  type OrderReceipt,
  type ServerToClientEvents,
} from '@railhead/contracts';
import { DEMO_LINE } from '@railhead/dev-support/demo-line';
import {
  getScheduledKm,
  TEST_DRIVER_TRAIN,
} from '@railhead/dev-support/demo-trains';
import {
  applyFix,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  toIsoInstant,
  type TrackingState,
} from '@railhead/domain';
import type { Clock } from '@railhead/server';
import type { Socket } from 'socket.io';

import { createSampleRecords } from './sample-records.ts';

const OVERDUE_DELAY_MS = 2 * MS_PER_MINUTE;

/** Plays one train, one zone and one order to `socket`, and acknowledges its events. */
export function replayEvents(
  socket: Socket<ClientToServerEvents, ServerToClientEvents>,
  clock: Clock
): void {
  const startMs = clock.getNowMs();
  const getNow = (): string => toIsoInstant(clock.getNowMs());
  const records = createSampleRecords(getNow());
  let { receipt } = records;
  let trackingState: TrackingState | null = null;
  let revision = 0;

  function emitReceipt(
    name: 'order:status' | 'order:overdue',
    change: Partial<OrderReceipt>
  ): void {
    receipt = { ...receipt, ...change };
    socket.emit(name, { revision: ++revision, receipt });
  }

  function emitPosition(): void {
    const time = getNow();
    const km = getScheduledKm(TEST_DRIVER_TRAIN, clock.getNowMs());
    const fix = { trainId: receipt.trainId, time, receivedAt: time, km };
    trackingState = applyFix(trackingState, fix, DEMO_LINE);
    socket.emit('position', [trackingState.position]);
  }

  const cancelInterval = clock.scheduleInterval(async () => {
    emitPosition();
    const isDue = clock.getNowMs() - startMs >= OVERDUE_DELAY_MS;
    if (isDue && !receipt.confirmedAt && !receipt.overdueAt) {
      emitReceipt('order:overdue', { overdueAt: getNow() });
    }
  }, MS_PER_SECOND);

  socket.on('disconnect', cancelInterval);
  socket.on('fix', (_fix, acknowledge) =>
    acknowledge?.({ ok: true, accepted: true })
  );
  socket.on('order:delivered', (_reference, acknowledge) => {
    if (receipt.status === 'sent') {
      emitReceipt('order:status', {
        status: 'delivered',
        deliveredAt: getNow(),
      });
    }
    acknowledge?.({ ok: true });
  });
  socket.on('order:confirm', (_reference, acknowledge) => {
    emitReceipt('order:status', { status: 'confirmed', confirmedAt: getNow() });
    acknowledge?.({ ok: true });
  });

  socket.emit('zone:changed', { revision: ++revision, zone: records.zone });
  socket.emit('order:new', { revision: ++revision, order: records.order });
}
