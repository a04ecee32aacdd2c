import type { Acknowledgement } from '../common/index.ts';
import type { DispatchOrder } from './orders.ts';
import type { OrderReceipt, OrderReference } from './receipts.ts';

export interface OrderChanges {
  'order:new': { readonly order: DispatchOrder };
  /** The order was replaced or voided. */
  'order:changed': { readonly order: DispatchOrder };
  'order:status': { readonly receipt: OrderReceipt };
  'order:overdue': { readonly receipt: OrderReceipt };
}

type ReceiptEvent = (
  reference: OrderReference,
  acknowledge: (reply: Acknowledgement) => void
) => void;

export interface OrderClientEvents {
  'order:delivered': ReceiptEvent;
  'order:confirm': ReceiptEvent;
}
