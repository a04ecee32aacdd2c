import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { LinesModule } from '../lines/lines.module.ts';
import { AlarmEntity } from './alarm.entity.ts';
import { AlarmEvaluator } from './alarm-evaluator.ts';
import { AlarmMonitor } from './alarm-monitor.ts';
import { AlarmsController } from './alarms.controller.ts';
import { LiveInputsReader } from './live-inputs-reader.ts';

@Module({
  imports: [TypeOrmModule.forFeature([AlarmEntity]), LinesModule],
  controllers: [AlarmsController],
  providers: [AlarmEvaluator, LiveInputsReader, AlarmMonitor],
  exports: [AlarmEvaluator, LiveInputsReader],
})
export class AlarmsModule {}
