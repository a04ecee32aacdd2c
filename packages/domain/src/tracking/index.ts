export * from './train-position.ts';
