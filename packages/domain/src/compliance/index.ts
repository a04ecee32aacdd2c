export * from './stop-compliance.ts';
export * from './trajectory-simplification.ts';
export * from './trip-progress.ts';
export { getFixWindow } from './visit-matching.ts';
