export * from './line-tables.ts';
export * from './match-stations.ts';
export * from './validate-table.ts';
