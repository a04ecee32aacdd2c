import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { ComplianceController } from './compliance.controller.ts';
import { ComplianceService } from './compliance.service.ts';

@Module({
  imports: [LinesModule],
  controllers: [ComplianceController],
  providers: [ComplianceService],
})
export class ComplianceModule {}
