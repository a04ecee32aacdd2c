import {
  type RecordedFix,
  type TimeWindow,
  toIsoInstant,
  toKilometres,
} from '@railhead/domain';
import type { EntityManager } from 'typeorm';

/** One row of JSON arrays is several times faster to read than a row for each fix. */
const FIX_COLUMNS_SQL = `
  SELECT array_to_json(array_agg(time_ms)) AS "timesMs",
         array_to_json(array_agg(chainage_mm)) AS "chainagesMm",
         array_to_json(array_agg(in_tunnel)) AS "tunnelFlags"
  FROM (
    SELECT (date_part('epoch', time) * 1000)::bigint AS time_ms, chainage_mm, in_tunnel
    FROM position_fix
    WHERE train_id = $1 AND time >= $2 AND time < $3
    ORDER BY time
  ) AS fix
  HAVING count(*) > 0`;

interface FixColumns {
  readonly timesMs: readonly number[];
  readonly chainagesMm: readonly number[];
  readonly tunnelFlags: readonly boolean[];
}

/** Every fix of a train in a half-open time window, oldest first. */
export async function readFixes(
  manager: EntityManager,
  trainId: string,
  { startMs, endMs }: TimeWindow
): Promise<RecordedFix[]> {
  const [columns] = await manager.query<FixColumns[]>(FIX_COLUMNS_SQL, [
    trainId,
    toIsoInstant(startMs),
    toIsoInstant(endMs),
  ]);
  if (!columns) return [];
  return columns.timesMs.map((timeMs, index) => ({
    timeMs,
    km: toKilometres(columns.chainagesMm[index] ?? 0),
    inTunnel: columns.tunnelFlags[index] ?? false,
  }));
}
