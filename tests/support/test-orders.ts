import type {
  CreateOrder,
  CreateReceipt,
  DispatchOrder,
  OrderReceipt,
  Seal,
  Train,
} from '@railhead/contracts';
import { type ApiSession, readBody } from '@railhead/dev-support/api-session';

import { type RunningServer } from './test-line.ts';

/** A red 2 x 2 PNG. */
export const TEST_SEAL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAYAAABytg0kAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWO4oCjzH4QZYAwASLIIMdZT6awAAAAASUVORK5CYII=',
  'base64'
);

export const TEST_ORDER_TEXT =
  'Stop before K9+800 and wait for a further order.';

/** The multipart body is assembled here because `FormData` differs between Jest and Vitest. */
export function putSeal(session: ApiSession, content: Buffer) {
  const boundary = 'seal-boundary';
  const body = Buffer.concat([
    Buffer.from(
      `--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="seal.png"\r\nContent-Type: image/png\r\n\r\n`
    ),
    content,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  return session.http.put<Seal>('/seal', body, {
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  });
}

export async function uploadTestSeal(
  server: RunningServer,
  content: Buffer = TEST_SEAL_PNG
) {
  return readBody(await putSeal(server.admin, content));
}

export function issueTestOrder(
  { dispatcher, train }: { dispatcher: ApiSession; train: Train },
  overrides: Partial<CreateOrder> = {}
) {
  return dispatcher.postJson<DispatchOrder>('/orders', {
    trainIds: [train.id],
    text: TEST_ORDER_TEXT,
    ...overrides,
  });
}

export function confirmTestOrder(
  { driver, train }: { driver: ApiSession; train: Train },
  order: DispatchOrder,
  overrides: Partial<CreateReceipt> = {}
) {
  return driver.postJson<OrderReceipt>('/receipts', {
    orderId: order.id,
    trainId: train.id,
    status: 'confirmed',
    ...overrides,
  });
}
