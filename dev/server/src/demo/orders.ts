import type { CreateOrder, DispatchOrder } from '@railhead/contracts';
import { readBody } from '@railhead/dev-support/api-session';

import { type DemoContext, getSeededTrain } from './demo-context.ts';
import { renderDemoSeal } from './demo-seal.ts';

async function uploadSeal({ admin }: DemoContext): Promise<void> {
  const form = new FormData();
  form.append(
    'file',
    new Blob([new Uint8Array(await renderDemoSeal())]),
    'seal.png'
  );
  readBody(await admin.http.put('/seal', form));
}

async function issueConfirmedOrder(
  context: DemoContext,
  trainCodes: readonly string[],
  fields: Omit<CreateOrder, 'trainIds'>
): Promise<DispatchOrder> {
  const recipients = trainCodes.map((code) => getSeededTrain(context, code));
  const order = await context.dispatcher.postJson<DispatchOrder>('/orders', {
    ...fields,
    trainIds: recipients.map(({ train }) => train.id),
  });
  for (const { train, driver } of recipients) {
    await driver.postJson('/receipts', {
      orderId: order.id,
      trainId: train.id,
      status: 'confirmed',
    });
  }
  return order;
}

export async function seedOrders(context: DemoContext): Promise<void> {
  await uploadSeal(context);
  await issueConfirmedOrder(context, ['57005'], {
    text: 'The line is closed between K6+600 and K7+000. Work only between West Depot and Alder Bridge.',
  });
  const speedLimit = await issueConfirmedOrder(context, ['57003'], {
    text: 'Do not exceed 60 km/h between K21+000 and K22+500.',
  });
  await issueConfirmedOrder(context, ['57003'], {
    text: 'Do not exceed 60 km/h between K21+000 and K23+200. The ballast is not yet tamped.',
    supersedesOrderId: speedLimit.id,
  });
  await issueConfirmedOrder(context, ['57001', '57003'], {
    text: 'Sound the horn at both portals of the tunnel between K15+300 and K16+900.',
  });
}
