import { Module } from '@nestjs/common';

import { LinesModule } from '../lines/lines.module.ts';
import { OrderDocumentsController } from './order-documents.controller.ts';
import { OrderDocumentsService } from './order-documents.service.ts';

@Module({
  imports: [LinesModule],
  controllers: [OrderDocumentsController],
  providers: [OrderDocumentsService],
})
export class OrderDocumentsModule {}
