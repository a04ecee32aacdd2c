export * from './alignment-index.ts';
export * from './apply-fix.ts';
export * from './fix-acceptance.ts';
export {
  measureAheadM,
  type MotionHistory,
  reverseDirection,
} from './motion.ts';
export * from './train-position.ts';
export * from './train-status.ts';
export { KMH_PER_M_PER_SECOND } from './velocity.ts';
