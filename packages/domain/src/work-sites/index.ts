export * from './work-site-state.ts';
