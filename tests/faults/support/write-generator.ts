import { randomUUID } from 'node:crypto';

import { MS_PER_DAY, MS_PER_HOUR, toIsoInstant } from '@railhead/domain';

import { createTestFile } from '../../support/app/fake-files.ts';
import {
  createHazardInput,
  createPhotoImage,
} from '../../support/test-hazard.ts';
import { createPlanInput } from '../../support/test-plans.ts';

const PHOTO = createTestFile(
  'photo.jpg',
  await createPhotoImage().resize(40).toBuffer()
);
/** No train comes near, so new zones and work sites raise no alarm. */
const UNUSED_SECTION_KM = 28;

function enqueueWrite(client, { recordId, file, method = 'POST', ...request }) {
  void client.outbox.enqueueItem({
    kind: 'load',
    title: request.path,
    recordId,
    file,
    request: { method, ...request },
  });
}

/**
 * Sends orders, plans, approvals, hazards and photos, and records what it sent.
 * For orders and approvals, the outbox stands in for a dispatcher who retries.
 */
export class WriteGenerator {
  confirmedOrderTexts = [];
  overdueOrderTexts = [];
  /** The responses to `POST /orders`. */
  acknowledgedOrders = [];
  planIds = [];
  hazardIds = [];

  constructor(site) {
    this.site = site;
    site.crew.outbox.watchSentItems(({ recordId }) =>
      enqueueWrite(site.dispatchers[1], {
        recordId,
        path: `/plans/${recordId}/approve`,
      })
    );
    for (const { outbox } of site.dispatchers) {
      outbox.watchSentItems(({ request }, order) => {
        if (request.path === '/orders') void this.recordOrder(order);
      });
    }
  }

  sendWrites() {
    const { dispatchers, terminals, offlineTrain } = this.site;
    const trainIds = terminals.map(({ train }) => train.id);
    this.confirmedOrderTexts.push(this.issueOrder(dispatchers[0], trainIds));
    this.overdueOrderTexts.push(
      this.issueOrder(dispatchers[1], [offlineTrain.id])
    );
    this.planIds.push(this.submitPlan());
    this.hazardIds.push(this.reportHazard());
  }

  /** The body has no `id`, so only the idempotency key prevents a duplicate. */
  issueOrder(dispatcher, trainIds) {
    const text = `Order ${randomUUID()}`;
    const body = { trainIds, text };
    enqueueWrite(dispatcher, { recordId: text, path: '/orders', body });
    return text;
  }

  async recordOrder(order) {
    this.acknowledgedOrders.push(order);
    if (!this.overdueOrderTexts.includes(order.text)) return;
    // The production server has a real clock, and the deadline is 2 minutes away.
    await this.site.server.runQuery(
      'UPDATE order_receipt SET due_at = now() WHERE order_id = $1',
      [order.id]
    );
  }

  submitPlan() {
    const startMs = Date.now() + MS_PER_DAY;
    const body = createPlanInput({
      id: randomUUID(),
      startAt: toIsoInstant(startMs),
      endAt: toIsoInstant(startMs + MS_PER_HOUR),
      fromKm: UNUSED_SECTION_KM,
      toKm: UNUSED_SECTION_KM + 1,
    });
    enqueueWrite(this.site.crew, { recordId: body.id, path: '/plans', body });
    return body.id;
  }

  reportHazard() {
    const { inspector } = this.site;
    const body = createHazardInput({ km: UNUSED_SECTION_KM });
    enqueueWrite(inspector, { recordId: body.id, path: '/hazards', body });
    enqueueWrite(inspector, {
      recordId: body.id,
      method: 'PUT',
      path: `/hazards/${body.id}/photos/${randomUUID()}`,
      file: PHOTO,
    });
    return body.id;
  }
}
