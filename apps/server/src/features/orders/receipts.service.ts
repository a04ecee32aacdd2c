import { Injectable } from '@nestjs/common';
import type { CreateReceipt, OrderReceipt } from '@railhead/contracts';
import { invariant, memoize } from 'es-toolkit';

import { BatchQueue } from '../../core/queues/batch-queue.ts';
import type { LineWriteRequest } from '../../core/writes/write-request.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import {
  applyReceiptReports,
  type ReceiptReport,
} from './apply-receipt-reports.ts';

const MAX_PENDING_REPORT_COUNT = 2000;

@Injectable()
export class ReceiptsService {
  private readonly getLineQueue = memoize(
    (lineId: string) =>
      new BatchQueue<ReceiptReport, OrderReceipt>(
        (takeReports) =>
          this.writeRunner.runLineWrite(
            { actor: null },
            lineId,
            (transaction) => applyReceiptReports(transaction, takeReports())
          ),
        MAX_PENDING_REPORT_COUNT
      )
  );

  constructor(private readonly writeRunner: WriteRunner) {}

  /** Every recipient of an order reports at once, so those reports share a transaction. */
  enqueueReport(report: ReceiptReport): Promise<OrderReceipt> {
    return this.getLineQueue(report.driver.lineId).enqueueItem(report);
  }

  /** Has its own transaction, which stores the response for the idempotency key. */
  recordReceipt(
    request: LineWriteRequest,
    input: CreateReceipt
  ): Promise<OrderReceipt> {
    const driver = request.actor;
    return this.writeRunner.runLineWrite(
      request,
      driver.lineId,
      async (transaction) => {
        const [result] = await applyReceiptReports(transaction, [
          { ...input, driver },
        ]);
        invariant(
          result,
          'applyReceiptReports returned no result for reports[0]'
        );
        if (result instanceof Error) throw result;
        return result;
      }
    );
  }
}
