import { randomUUID } from 'node:crypto';

import type { LineTable, TableRow } from '@railhead/domain';
import { chunk } from 'es-toolkit';
import type { EntityManager } from 'typeorm';

import {
  GradientSegmentEntity,
  LineEntity,
  StationEntity,
  TunnelEntity,
} from './line.entities.ts';

/** Stays below PostgreSQL's limit of 65,535 parameters in a statement. */
const ROWS_PER_STATEMENT = 1000;

const ROW_ENTITIES = {
  stations: StationEntity,
  gradients: GradientSegmentEntity,
  tunnels: TunnelEntity,
};

interface TableContent {
  readonly lineId: string;
  readonly table: LineTable;
  readonly rows: readonly TableRow[];
}

/** Makes `rows` the whole content of `table`. A row that has an id keeps it. */
export async function saveTable(
  manager: EntityManager,
  { lineId, table, rows }: TableContent
): Promise<void> {
  if (table === 'alignment') {
    const alignment = rows.filter((row) => 'lat' in row);
    await manager.update(LineEntity, { id: lineId }, { alignment });
    return;
  }

  await manager.delete(ROW_ENTITIES[table], { lineId });
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await manager.insert<TableRow>(
      ROW_ENTITIES[table],
      batch.map((row) => ({ ...row, id: row.id ?? randomUUID(), lineId }))
    );
  }
}
