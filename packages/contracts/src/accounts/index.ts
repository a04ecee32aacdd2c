export * from './sessions.ts';
export * from './units.ts';
export * from './users.ts';
