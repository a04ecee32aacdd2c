import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { ImportParser } from './import-parser.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  imports: [LinesModule],
  controllers: [ImportsController],
  providers: [ImportParser, ImportsService],
})
export class ImportsModule {}
