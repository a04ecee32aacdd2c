import type { ProtectionZone } from '@railhead/contracts';

import type { Unsubscribe } from '@/core/adapters/system';
import type { UserDependencies } from '@/core/dependencies/user-dependencies';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@/core/realtime/app-socket';

/**
 * Sends `zone:delivered` for each zone version that is on the terminal's disk.
 * An unacknowledged one is sent again after the next heartbeat or snapshot.
 */
export function reportZoneDeliveries({
  socket,
  lineSynchronizer: { store },
}: Pick<UserDependencies, 'socket' | 'lineSynchronizer'>): Unsubscribe {
  const reportedVersions = new Map<string, number>();

  function reportZone({ id: zoneId, version }: ProtectionZone): void {
    if (!socket.connected || reportedVersions.get(zoneId) === version) return;
    reportedVersions.set(zoneId, version);
    socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('zone:delivered', { zoneId, version }, (error, reply) => {
        if (error || !reply.ok) reportedVersions.delete(zoneId);
      });
  }

  store.getState().storedLine?.zones.forEach(reportZone);
  return store.subscribe(({ storedLine, syncedAtMs }, previous) => {
    if (
      storedLine !== previous.storedLine ||
      syncedAtMs !== previous.syncedAtMs
    ) {
      storedLine?.zones.forEach(reportZone);
    }
  });
}
