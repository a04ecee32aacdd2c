import type { PositionFix } from '@railhead/contracts';
import {
  type FixReading,
  toMillimetres,
  type TrainPosition,
} from '@railhead/domain';
import type { EntityManager } from 'typeorm';

export interface FixRow
  extends
    FixReading,
    Pick<
      PositionFix,
      'trainId' | 'speedKmh' | 'direction' | 'gradient' | 'inTunnel'
    > {
  readonly chainageMm: number;
}

const INSERT_FIXES = `
  INSERT INTO position_fix (
    train_id, time, lat, lon, accuracy_m, chainage_mm, speed_kmh, direction, gradient, in_tunnel
  )
  SELECT * FROM json_to_recordset($1) AS fix (
    "trainId" uuid, time timestamptz, lat float8, lon float8, "accuracyM" float8,
    "chainageMm" bigint, "speedKmh" float8, direction text, gradient float8, "inTunnel" boolean
  )
  ON CONFLICT DO NOTHING`;

/** `km` is the projection of `reading`, which differs from `position.km` in a tunnel. */
export function createFixRow(
  reading: FixReading,
  km: number,
  position: TrainPosition
): FixRow {
  return {
    trainId: position.trainId,
    time: reading.time,
    lat: reading.lat,
    lon: reading.lon,
    accuracyM: reading.accuracyM,
    chainageMm: toMillimetres(km),
    speedKmh: position.speedKmh,
    direction: position.direction,
    gradient: position.gradient,
    inTunnel: position.inTunnel,
  };
}

/** Inserts `rows` with one statement, skipping each `(trainId, time)` already stored. */
export async function insertFixRows(
  manager: EntityManager,
  rows: readonly FixRow[]
): Promise<void> {
  if (rows.length > 0)
    await manager.query(INSERT_FIXES, [JSON.stringify(rows)]);
}
