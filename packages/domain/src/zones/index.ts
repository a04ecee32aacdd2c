export * from './zone-bounds.ts';
