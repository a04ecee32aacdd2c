import {
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import {
  type Alarm,
  type AlarmQuery,
  alarmQuerySchema,
  alarmSchema,
  createPageSchema,
  type Page,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { listAlarmHistory } from './alarm-queries.ts';
import { acknowledgeAlarm } from './alarm-writes.ts';

@Controller('alarms')
export class AlarmsController {
  constructor(
    private readonly manager: EntityManager,
    private readonly writeRunner: WriteRunner
  ) {}

  @Get()
  @AllowRoles('dispatcher')
  @ResponseSchema(createPageSchema(alarmSchema))
  listAlarms(
    @CurrentActor() actor: LineActor,
    @Query({ schema: alarmQuerySchema }) query: AlarmQuery
  ): Promise<Page<Alarm>> {
    return listAlarmHistory(this.manager, actor.lineId, query);
  }

  @Post(':id/acknowledge')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(alarmSchema)
  acknowledgeAlarm(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string
  ): Promise<Alarm> {
    const { actor } = request;
    return this.writeRunner.runLineWrite(request, actor.lineId, (transaction) =>
      acknowledgeAlarm(transaction, id, actor)
    );
  }
}
