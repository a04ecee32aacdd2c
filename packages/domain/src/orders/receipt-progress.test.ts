import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { toIsoInstant } from '../common/index.ts';
import {
  advanceReceipt,
  hasOverdueAlert,
  type ReceiptProgress,
} from './receipt-progress.ts';

const ISSUED_MS = Date.parse('2027-01-08T01:00:00.000Z');
const SENT: ReceiptProgress = {
  status: 'sent',
  deliveredAt: null,
  confirmedAt: null,
};

function getInstant(secondsAfterIssue: number): string {
  return toIsoInstant(ISSUED_MS + secondsAfterIssue * 1000);
}

/** A report that the server receives 60 s after issue. */
function createReport(
  status: 'delivered' | 'confirmed',
  secondsAfterIssue: number
) {
  return {
    status,
    occurredAt: getInstant(secondsAfterIssue),
    issuedAt: getInstant(0),
    receivedAt: getInstant(60),
  };
}

test('a confirmation without a delivery report implies the delivery', () => {
  expect(advanceReceipt(SENT, createReport('confirmed', 20))).toEqual({
    status: 'confirmed',
    deliveredAt: getInstant(20),
    confirmedAt: getInstant(20),
  });
});

test.each([
  [-30, 0],
  [90, 60],
])(
  'a terminal time of %i s after issue is clamped to %i s',
  (reported, expected) => {
    expect(
      advanceReceipt(SENT, createReport('confirmed', reported))?.confirmedAt
    ).toBe(getInstant(expected));
  }
);

test('a delivery report does not reverse a confirmation', () => {
  const confirmed = advanceReceipt(SENT, createReport('confirmed', 20))!;
  expect(advanceReceipt(confirmed, createReport('delivered', 30))).toBeNull();
});

test('issue, delivery and confirmation are in time order for any terminal clock', () => {
  const seconds = fc.integer({ min: -200, max: 200 });
  fc.assert(
    fc.property(seconds, seconds, (deliverySeconds, tapSeconds) => {
      const delivered = advanceReceipt(
        SENT,
        createReport('delivered', deliverySeconds)
      )!;
      const confirmed = advanceReceipt(
        delivered,
        createReport('confirmed', tapSeconds)
      )!;
      const instants = [
        getInstant(0),
        confirmed.deliveredAt,
        confirmed.confirmedAt,
      ];
      expect(instants).toEqual(instants.toSorted());
    })
  );
});

test.each([
  ['an overdue receipt', {}, true],
  ['a receipt before its deadline', { overdueAt: null }, false],
  ['a receipt confirmed late', { status: 'confirmed' }, false],
  [
    'an acknowledged receipt',
    { overdueAcknowledgedAt: getInstant(130) },
    false,
  ],
] as const)('hasOverdueAlert of %s', (_description, overrides, expected) => {
  const receipt = {
    status: 'sent',
    overdueAt: getInstant(120),
    overdueAcknowledgedAt: null,
  } as const;
  expect(hasOverdueAlert({ ...receipt, ...overrides })).toBe(expected);
});
