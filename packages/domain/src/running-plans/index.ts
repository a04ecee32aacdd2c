export * from './blocked-sections.ts';
export * from './stop-editing.ts';
export * from './stop-time.ts';
export * from './stop-validation.ts';
export * from './time-window.ts';
export * from './trip.ts';
