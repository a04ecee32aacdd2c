export * from './plan.ts';
export * from './plan-requests.ts';
