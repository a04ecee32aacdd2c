export * from './uncleared-work-sites.ts';
export * from './work-site-state.ts';
