export * from './affected-trains.ts';
export * from './zone-bounds.ts';
