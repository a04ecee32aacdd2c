import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import {
  GradientSegmentEntity,
  LineEntity,
  StationEntity,
  TunnelEntity,
} from './line.entities.ts';
import { LineReader } from './line-reader.ts';
import { LinesController } from './lines.controller.ts';
import { LinesService } from './lines.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      LineEntity,
      StationEntity,
      GradientSegmentEntity,
      TunnelEntity,
    ]),
  ],
  controllers: [LinesController],
  providers: [LineReader, LinesService],
  exports: [LineReader],
})
export class LinesModule {}
