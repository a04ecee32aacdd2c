import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { TrainEntity, TrainStateEntity } from './train.entities.ts';
import { TrainsController } from './trains.controller.ts';
import { TrainsService } from './trains.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([TrainEntity, TrainStateEntity])],
  controllers: [TrainsController],
  providers: [TrainsService],
  exports: [TrainsService],
})
export class TrainsModule {}
