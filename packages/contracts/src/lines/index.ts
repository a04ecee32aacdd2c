export * from './lines.ts';
export * from './tables.ts';
