import { Body, Controller, Post } from '@nestjs/common';
import {
  type CreateOrder,
  createOrderSchema,
  type DispatchOrder,
  dispatchOrderSchema,
} from '@railhead/contracts';

import { AllowRoles } from '../../core/access/access-rule.ts';
import { ResponseSchema } from '../../core/http/route-decorators.ts';
import {
  CurrentWrite,
  type LineWriteRequest,
} from '../../core/writes/write-request.ts';
import { RunningOrdersService } from './running-orders.service.ts';

@Controller('orders')
export class RunningOrdersController {
  constructor(private readonly runningOrders: RunningOrdersService) {}

  @Post()
  @AllowRoles('dispatcher')
  @ResponseSchema(dispatchOrderSchema)
  createOrder(
    @CurrentWrite() request: LineWriteRequest,
    @Body({ schema: createOrderSchema }) input: CreateOrder
  ): Promise<DispatchOrder> {
    return this.runningOrders.createOrder(request, input);
  }
}
