export * from './join-polylines.ts';
export * from './measure-polyline.ts';
