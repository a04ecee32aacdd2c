import type {
  Alarm,
  DispatchOrder,
  OrderReceipt,
  ProtectionZone,
  Snapshot,
  Train,
  WorkSite,
} from '@railhead/contracts';

/** The revisioned part of a snapshot. */
export type LineRecords = Pick<
  Snapshot,
  'trains' | 'zones' | 'workSites' | 'alarms' | 'orders'
>;

/** Inserts or replaces `record` if `isIncluded`, and removes it otherwise. */
function updateList<Item extends { readonly id: string }>(
  list: readonly Item[],
  record: Item,
  isIncluded: boolean
): Item[] {
  if (!isIncluded) return list.filter(({ id }) => id !== record.id);
  if (!list.some(({ id }) => id === record.id)) return [...list, record];
  return list.map((item) => (item.id === record.id ? record : item));
}

export function applyTrain(records: LineRecords, train: Train): LineRecords {
  return {
    ...records,
    trains: updateList(records.trains, train, train.active),
  };
}

export function applyZone(
  records: LineRecords,
  zone: ProtectionZone
): LineRecords {
  return { ...records, zones: updateList(records.zones, zone, zone.active) };
}

export function applyWorkSite(
  records: LineRecords,
  workSite: WorkSite
): LineRecords {
  return {
    ...records,
    workSites: updateList(
      records.workSites,
      workSite,
      workSite.endedAt === null
    ),
  };
}

export function applyAlarm(records: LineRecords, alarm: Alarm): LineRecords {
  return {
    ...records,
    alarms: updateList(records.alarms, alarm, alarm.acknowledgedAt === null),
  };
}

export function applyOrder(
  records: LineRecords,
  order: DispatchOrder
): LineRecords {
  const isOpen =
    order.replacedBy === null &&
    order.voidedAt === null &&
    order.receipts.some(({ status }) => status !== 'confirmed');
  return { ...records, orders: updateList(records.orders, order, isOpen) };
}

export function applyReceipt(
  records: LineRecords,
  receipt: OrderReceipt
): LineRecords {
  const order = records.orders.find(({ id }) => id === receipt.orderId);
  if (!order) return records;
  const receipts = order.receipts.map((item) =>
    item.trainId === receipt.trainId ? receipt : item
  );
  return applyOrder(records, { ...order, receipts });
}
