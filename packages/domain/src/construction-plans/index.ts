export * from './construction-order-text.ts';
export * from './plan-overlap.ts';
export * from './plan-status.ts';
export * from './plan-validation.ts';
