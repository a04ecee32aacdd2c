import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import {
  GradientSegmentEntity,
  LineEntity,
  StationEntity,
  TunnelEntity,
} from './line.entities.ts';
import { LineEditor } from './line-editor.ts';
import { LineReader } from './line-reader.ts';
import { LineTablesController } from './line-tables.controller.ts';
import { LineTablesService } from './line-tables.service.ts';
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
  controllers: [LinesController, LineTablesController],
  providers: [LineEditor, LineReader, LinesService, LineTablesService],
  exports: [LineReader, LineTablesService],
})
export class LinesModule {}
