import type { DispatchOrder } from '@railhead/contracts';
import { compact } from 'es-toolkit/array';

export function formatRecipients({
  unitName,
  receipts,
}: Pick<DispatchOrder, 'unitName' | 'receipts'>): string {
  return compact([
    unitName,
    ...receipts.map((receipt) => receipt.trainCode),
  ]).join(', ');
}
