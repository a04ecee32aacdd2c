export { measureAheadM, type MotionHistory } from './motion.ts';
export * from './train-position.ts';
