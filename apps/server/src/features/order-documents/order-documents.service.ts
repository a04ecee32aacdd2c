import { Inject, Injectable } from '@nestjs/common';
import type { OrderDocument, OrderVerification } from '@railhead/contracts';
import { getOrderValidity } from '@railhead/domain';
import { EntityManager } from 'typeorm';

import type { LineActor } from '../../core/access/actor.ts';
import { Clock } from '../../core/clock/clock.ts';
import {
  SERVER_CONFIG,
  type ServerConfig,
} from '../../core/config/server-config.ts';
import { LineReader } from '../lines/line-reader.ts';
import { loadOrderDetails } from '../orders/load-orders.ts';
import { DispatchOrderEntity } from '../orders/order.entities.ts';
import { getOrder } from '../orders/read-orders.ts';
import { getSeal } from '../seals/read-seals.ts';

const BASE64URL_TEXT = /^[\w-]+$/;

export interface VerificationResult {
  readonly verification: OrderVerification;
  readonly timeZone: string;
}

@Injectable()
export class OrderDocumentsService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly lineReader: LineReader
  ) {}

  async getDocument(actor: LineActor, orderId: string): Promise<OrderDocument> {
    const { manager } = this;
    const order = await getOrder(manager, actor, orderId);
    const line = await this.lineReader.getLine(manager, order.lineId);
    const seal =
      order.sealVersion === null
        ? null
        : await getSeal(manager, order.sealVersion);
    const { verificationToken } = await manager.findOneOrFail(
      DispatchOrderEntity,
      {
        select: { id: true, verificationToken: true },
        where: { id: orderId },
      }
    );
    return {
      order,
      lineName: line.name,
      timeZone: line.timeZone,
      sealImageUri: seal?.imageUri ?? null,
      verificationUrl: `${this.config.PUBLIC_URL}/api/order-verifications/${verificationToken}`,
    };
  }

  /** Null if no order has this `verificationToken`. */
  async verifyOrder(
    verificationToken: string
  ): Promise<VerificationResult | null> {
    if (!BASE64URL_TEXT.test(verificationToken)) return null;
    const { manager } = this;
    const rows = await manager.findBy(DispatchOrderEntity, {
      verificationToken,
    });
    const [order] = await loadOrderDetails(manager, rows);
    if (!order) return null;

    const { timeZone } = await this.lineReader.getLine(manager, order.lineId);
    const status = getOrderValidity(order, this.clock.getNowMs());
    const { number, issuedAt } = order;
    return {
      verification: { number, issuedAt, status, valid: status === 'valid' },
      timeZone,
    };
  }
}
