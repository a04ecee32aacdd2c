export {
  ALARM_KINDS,
  type AlarmKind,
  type AlarmOccurrence,
  type AlarmSubject,
  type AlarmTransition,
  getSubjectKey,
} from './alarm-latch.ts';
export * from './area-visits.ts';
export { type ClosingPair, listClosingPairs } from './closing-trains.ts';
export * from './crew-warning.ts';
export * from './driver-warnings.ts';
export {
  evaluateLine,
  evaluateMovements,
  type TrainMovement,
} from './evaluate-alarms.ts';
export * from './line-occupancy.ts';
export { isRangeBehind, measureGapM } from './range-distance.ts';
export { extendByWagons, type TrainOccupancy } from './train-occupancy.ts';
