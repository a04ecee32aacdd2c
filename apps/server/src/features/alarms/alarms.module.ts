import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { LinesModule } from '../lines/lines.module.ts';
import { AlarmEntity } from './alarm.entity.ts';
import { AlarmEvaluator } from './alarm-evaluator.ts';
import { AlarmInputsReader } from './alarm-inputs-reader.ts';
import { AlarmMonitor } from './alarm-monitor.ts';
import { AlarmsController } from './alarms.controller.ts';

@Module({
  imports: [TypeOrmModule.forFeature([AlarmEntity]), LinesModule],
  controllers: [AlarmsController],
  providers: [AlarmEvaluator, AlarmInputsReader, AlarmMonitor],
  exports: [AlarmEvaluator],
})
export class AlarmsModule {}
