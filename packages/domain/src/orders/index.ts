export * from './order-number.ts';
export * from './order-validity.ts';
export * from './receipt-progress.ts';
export * from './speech-text.ts';
