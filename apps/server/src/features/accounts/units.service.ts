import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import {
  type CreateUnit,
  idSchema,
  nameSchema,
  type Page,
  type PageQuery,
  type Unit,
  type UpdateUnit,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';
import { z } from 'zod';

import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import {
  InvalidStateError,
  NotFoundError,
} from '../../core/errors/request-error.ts';
import { getLineRoom } from '../../core/realtime/rooms.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import type { WriteTransaction } from '../../core/writes/write-transaction.ts';
import { UnitEntity, UserEntity } from './account.entities.ts';

const NAME_ORDER: PageOrder = {
  keySchema: z.object({ name: nameSchema, id: idSchema }),
  direction: 'ASC',
};

export async function getUnit(
  manager: EntityManager,
  id: string
): Promise<Unit> {
  const unit = await manager.findOneBy(UnitEntity, { id });
  if (!unit) throw new NotFoundError('unit');
  return unit;
}

async function saveUnit(manager: EntityManager, unit: Unit): Promise<Unit> {
  const { id, active } = unit;
  const activeMembers = { unitId: id, active: true };
  if (!active && (await manager.existsBy(UserEntity, activeMembers))) {
    throw new InvalidStateError(
      'unit_has_users',
      'This unit still has active users. Move or deactivate them first.'
    );
  }
  return manager.save(UnitEntity, unit);
}

@Injectable()
export class UnitsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  listUnits(query: PageQuery): Promise<Page<Unit>> {
    return readPage(
      this.manager.createQueryBuilder(UnitEntity, 'unit'),
      query,
      NAME_ORDER
    );
  }

  createUnit(request: WriteRequest, { name }: CreateUnit): Promise<Unit> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const id = randomUUID();
      await transaction.recordAudit({
        action: 'unit.created',
        subjectId: id,
        summary: `Added unit ${name}`,
      });
      return saveUnit(transaction.manager, { id, name, active: true });
    });
  }

  updateUnit(
    request: WriteRequest,
    id: string,
    input: UpdateUnit
  ): Promise<Unit> {
    return this.writeRunner.runGlobalWrite(request, async (transaction) => {
      const unit = { ...(await getUnit(transaction.manager, id)), ...input };
      await transaction.recordAudit({
        action: 'unit.updated',
        subjectId: id,
        summary: `Changed unit ${unit.name} (${unit.active ? 'active' : 'deactivated'})`,
      });
      await this.notifyLines(transaction);
      return saveUnit(transaction.manager, unit);
    });
  }

  /** Work sites show the name of their unit, and a unit can work on any line. */
  private async notifyLines(parent: WriteTransaction): Promise<void> {
    for (const { lineId } of await parent.manager.find(LineStateEntity)) {
      await this.writeRunner.runNestedLineWrite(
        parent,
        lineId,
        async (transaction) =>
          transaction.publishEvent([getLineRoom(lineId)], 'line:changed', {})
      );
    }
  }
}
