import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { SealEntity } from './seal.entity.ts';
import { SealsController } from './seals.controller.ts';
import { SealsService } from './seals.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SealEntity])],
  controllers: [SealsController],
  providers: [SealsService],
})
export class SealsModule {}
