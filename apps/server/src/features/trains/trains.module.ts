import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { AccountsModule } from '../accounts/accounts.module.ts';
import { DriverChangeHandler } from './driver-change-handler.ts';
import {
  FormerDriverEntity,
  TrainEntity,
  TrainStateEntity,
} from './train.entities.ts';
import { TrainsController } from './trains.controller.ts';
import { TrainsService } from './trains.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      FormerDriverEntity,
      TrainEntity,
      TrainStateEntity,
    ]),
    AccountsModule,
  ],
  controllers: [TrainsController],
  providers: [DriverChangeHandler, TrainsService],
  exports: [TrainsService],
})
export class TrainsModule {}
