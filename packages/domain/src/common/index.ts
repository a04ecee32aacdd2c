export * from './chainage.ts';
export * from './line-layout.ts';
export * from './line-time.ts';
export * from './occupancy.ts';
