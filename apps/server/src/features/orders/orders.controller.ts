import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';
import {
  createPageSchema,
  type CreateReceipt,
  createReceiptSchema,
  type DispatchOrder,
  dispatchOrderSchema,
  type OrderQuery,
  orderQuerySchema,
  type OrderReceipt,
  orderReceiptSchema,
  type Page,
} from '@railhead/contracts';
import { EntityManager } from 'typeorm';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { OverdueOrdersService } from './overdue-orders.service.ts';
import { getOrder, listOrders } from './read-orders.ts';
import { ReceiptsService } from './receipts.service.ts';

@Controller()
export class OrdersController {
  constructor(
    private readonly manager: EntityManager,
    private readonly receipts: ReceiptsService,
    private readonly overdueOrders: OverdueOrdersService
  ) {}

  @Get('orders')
  @AllowRoles('dispatcher', 'unit', 'driver')
  @ResponseSchema(createPageSchema(dispatchOrderSchema))
  listOrders(
    @CurrentActor() actor: LineActor,
    @Query({ schema: orderQuerySchema }) query: OrderQuery
  ): Promise<Page<DispatchOrder>> {
    return listOrders(this.manager, actor, query);
  }

  @Get('orders/:id')
  @AllowRoles('dispatcher', 'unit', 'driver')
  @ResponseSchema(dispatchOrderSchema)
  getOrder(
    @CurrentActor() actor: LineActor,
    @IdParam() id: string
  ): Promise<DispatchOrder> {
    return getOrder(this.manager, actor, id);
  }

  @Post('orders/:id/acknowledge-overdue')
  @HttpCode(HttpStatus.OK)
  @AllowRoles('dispatcher')
  @ResponseSchema(dispatchOrderSchema)
  acknowledgeOverdue(
    @CurrentWrite() request: LineWriteRequest,
    @IdParam() id: string
  ): Promise<DispatchOrder> {
    return this.overdueOrders.acknowledgeAlert(request, id);
  }

  @Post('receipts')
  @AllowRoles('driver')
  @ResponseSchema(orderReceiptSchema)
  recordReceipt(
    @CurrentWrite() request: LineWriteRequest,
    @Body({ schema: createReceiptSchema }) input: CreateReceipt
  ): Promise<OrderReceipt> {
    return this.receipts.recordReceipt(request, input);
  }
}
