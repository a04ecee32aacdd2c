import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';

import {
  DispatchOrderEntity,
  OrderReceiptEntity,
  OrderVoidEntity,
} from './order.entities.ts';
import { OrdersController } from './orders.controller.ts';
import { OverdueOrdersService } from './overdue-orders.service.ts';
import { ReceiptsGateway } from './receipts.gateway.ts';
import { ReceiptsService } from './receipts.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      DispatchOrderEntity,
      OrderReceiptEntity,
      OrderVoidEntity,
    ]),
  ],
  controllers: [OrdersController],
  providers: [OverdueOrdersService, ReceiptsGateway, ReceiptsService],
})
export class OrdersModule {}
