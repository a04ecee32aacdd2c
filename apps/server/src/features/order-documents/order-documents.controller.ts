import { Controller, Get, HttpStatus, Param, Req, Res } from '@nestjs/common';
import {
  type OrderDocument,
  orderDocumentSchema,
  type OrderVerification,
  orderVerificationSchema,
} from '@railhead/contracts';
import type { Request, Response } from 'express';

import { AllowPublic, AllowRoles } from '../../core/access/access-rule.ts';
import { CurrentActor, type LineActor } from '../../core/access/actor.ts';
import { NotFoundError } from '../../core/errors/request-error.ts';
import { IdParam, ResponseSchema } from '../../core/http/route-decorators.ts';
import { OrderDocumentsService } from './order-documents.service.ts';
import { renderVerificationPage } from './verification-page.ts';

@Controller()
export class OrderDocumentsController {
  constructor(private readonly documents: OrderDocumentsService) {}

  @Get('orders/:id/document')
  @AllowRoles('dispatcher', 'unit', 'driver')
  @ResponseSchema(orderDocumentSchema)
  getDocument(
    @CurrentActor() actor: LineActor,
    @IdParam() id: string
  ): Promise<OrderDocument> {
    return this.documents.getDocument(actor, id);
  }

  /** A page for a browser, and JSON for a client that does not prefer HTML. */
  @Get('order-verifications/:token')
  @AllowPublic()
  @ResponseSchema(orderVerificationSchema)
  async verifyOrder(
    @Param('token') token: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response
  ): Promise<OrderVerification | string> {
    const result = await this.documents.verifyOrder(token);
    if (request.accepts('json', 'html') === 'html') {
      response.status(result ? HttpStatus.OK : HttpStatus.NOT_FOUND);
      return renderVerificationPage(result);
    }
    if (!result) throw new NotFoundError('order');
    return result.verification;
  }
}
