import { Injectable } from '@nestjs/common';
import {
  type CreateUnit,
  idSchema,
  nameSchema,
  type Page,
  type PageQuery,
  type Unit,
} from '@railhead/contracts';
import { EntityManager, Raw } from 'typeorm';
import { z } from 'zod';

import { type PageOrder, readPage } from '../../core/database/read-page.ts';
import { InvalidStateError } from '../../core/errors/request-error.ts';
import type { WriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { UnitEntity } from './account.entities.ts';

const NAME_ORDER: PageOrder = {
  keySchema: z.object({ name: nameSchema, id: idSchema }),
  direction: 'ASC',
};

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
      const { manager } = transaction;
      const sameName = Raw((column) => `lower(${column}) = lower(:name)`, {
        name,
      });
      if (await manager.existsBy(UnitEntity, { name: sameName })) {
        throw new InvalidStateError(
          'name_taken',
          'A unit with this name already exists.'
        );
      }
      const unit = await manager.save(UnitEntity, { name, active: true });
      await transaction.recordAudit({
        action: 'unit.created',
        subjectId: unit.id,
        summary: `Added unit ${name}`,
      });
      return unit;
    });
  }
}
