import type { FixReading } from '@railhead/domain';
import type { EntityManager } from 'typeorm';

/** Fixes this close in time have no other batch or connected period between them. */
export const MAX_ADJOINING_GAP_MS = 5000;

const SELECT_OUTAGE_STARTS = `
  SELECT index FROM (
    SELECT ordinality - 1 AS index, time, lag(time) OVER (ORDER BY ordinality) AS previous_time
    FROM unnest($2::timestamptz[]) WITH ORDINALITY AS uploaded (time)
  ) gap
  WHERE gap.time - previous_time >= $3 * interval '1 millisecond' AND EXISTS (
    SELECT FROM position_fix
    WHERE train_id = $1 AND time > gap.previous_time AND time < gap.time
  )
  ORDER BY index`;

/**
 * Splits a backlog, oldest first, wherever stored fixes show that the terminal
 * was connected in between. Replayed as one run, two entries could merge.
 */
export async function splitIntoOutages<Fix extends FixReading>(
  manager: EntityManager,
  trainId: string,
  fixes: readonly Fix[]
): Promise<Fix[][]> {
  const rows = await manager.query<{ index: number }[]>(SELECT_OUTAGE_STARTS, [
    trainId,
    fixes.map(({ time }) => time),
    MAX_ADJOINING_GAP_MS,
  ]);
  const startIndices = [0, ...rows.map(({ index }) => index)];
  return startIndices.map((startIndex, outageIndex) =>
    fixes.slice(startIndex, startIndices[outageIndex + 1])
  );
}
