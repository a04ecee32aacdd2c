export * from './conflict-resolution.ts';
export * from './planned-conflicts.ts';
export * from './trip-encounters.ts';
