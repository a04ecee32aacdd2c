export * from './documents.ts';
export * from './events.ts';
export * from './orders.ts';
export * from './receipts.ts';
export * from './seals.ts';
