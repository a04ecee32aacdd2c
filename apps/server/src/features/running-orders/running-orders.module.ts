import { Module } from '@nestjs/common';

import { RunningOrdersController } from './running-orders.controller.ts';
import { RunningOrdersService } from './running-orders.service.ts';

/** The orders that a dispatcher composes. They link to plans, so this module is above `orders`. */
@Module({
  controllers: [RunningOrdersController],
  providers: [RunningOrdersService],
})
export class RunningOrdersModule {}
