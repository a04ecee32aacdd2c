import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import { PositionFixEntity } from './position-fix.entity.ts';

@Module({ imports: [TypeOrmModule.forFeature([PositionFixEntity])] })
export class TrackingModule {}
