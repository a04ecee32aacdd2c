import { getRoleRoom } from '../../core/realtime/rooms.ts';
import type { LineTransaction } from '../../core/writes/write-transaction.ts';

/** Writes the audit entry and notifies the roles that can read the hazard. */
export async function recordHazardChange(
  transaction: LineTransaction,
  hazardId: string,
  audit: { readonly action: string; readonly summary: string }
): Promise<void> {
  const { lineId } = transaction;
  await transaction.recordAudit({ ...audit, subjectId: hazardId });
  transaction.publishEvent(
    [getRoleRoom(lineId, 'dispatcher'), getRoleRoom(lineId, 'inspector')],
    'hazard:changed',
    { hazardId }
  );
}
