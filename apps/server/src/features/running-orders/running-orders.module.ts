import { Module } from '@nestjs/common';

import { AlarmsModule } from '../alarms/alarms.module.ts';
import { RunningOrdersController } from './running-orders.controller.ts';
import { RunningOrdersService } from './running-orders.service.ts';

/** The orders that a dispatcher composes. They involve plans and alarms, so this module is above `orders`. */
@Module({
  imports: [AlarmsModule],
  controllers: [RunningOrdersController],
  providers: [RunningOrdersService],
})
export class RunningOrdersModule {}
