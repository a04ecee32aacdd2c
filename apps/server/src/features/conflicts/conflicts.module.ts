import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { RunningPlansModule } from '../running-plans/running-plans.module.ts';
import { ConflictResolutionsService } from './conflict-resolutions.service.ts';
import { ConflictsController } from './conflicts.controller.ts';
import { ConflictsService } from './conflicts.service.ts';

@Module({
  imports: [LinesModule, RunningPlansModule],
  controllers: [ConflictsController],
  providers: [ConflictsService, ConflictResolutionsService],
})
export class ConflictsModule {}
