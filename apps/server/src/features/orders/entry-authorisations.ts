import type { EntityManager } from 'typeorm';

interface AuthorisationRow {
  readonly planId: string;
  readonly trainIds: string[];
}

/**
 * The trains that may enter the work site of each plan: their driver confirmed
 * an authorising order that has not been corrected. Plans without any are absent.
 */
export async function getAuthorisedTrainIdsByPlan(
  manager: EntityManager,
  planIds: readonly string[]
): Promise<ReadonlyMap<string, string[]>> {
  const rows = await manager.query<AuthorisationRow[]>(
    `SELECT dispatch.plan_id AS "planId", array_agg(DISTINCT receipt.train_id) AS "trainIds"
     FROM dispatch_order dispatch
     JOIN order_receipt receipt ON receipt.order_id = dispatch.id
     WHERE dispatch.plan_id = ANY($1) AND dispatch.authorises_entry
       AND receipt.status = 'confirmed'
       AND NOT EXISTS (SELECT FROM dispatch_order WHERE supersedes_order_id = dispatch.id)
     GROUP BY dispatch.plan_id`,
    [planIds]
  );
  return new Map(rows.map((row) => [row.planId, row.trainIds]));
}
