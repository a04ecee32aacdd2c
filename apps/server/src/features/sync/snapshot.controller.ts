import { Controller, Get } from '@nestjs/common';
import { ROLES, type Snapshot, snapshotSchema } from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import {
  type Actor,
  assertLineAccess,
  CurrentActor,
} from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import { SnapshotService } from './snapshot.service.ts';

@Controller('lines/:id/snapshot')
export class SnapshotController {
  constructor(private readonly snapshots: SnapshotService) {}

  @Get()
  @AllowRoles(...ROLES)
  @ResponseSchema(snapshotSchema)
  getSnapshot(
    @CurrentActor() actor: Actor,
    @IdParam() lineId: string
  ): Promise<Snapshot> {
    assertLineAccess(actor, lineId);
    return this.snapshots.getSnapshot(actor, lineId);
  }
}
