import { findCollisionSteps, findTrueDangers } from './brute-force-check.ts';
import { runProductRules } from './run-product-rules.ts';
import {
  LAST_ASSESSED_STEP,
  STEP_COUNT,
  WARM_UP_STEP_COUNT,
} from './scenarios.ts';

/** An alarm is justified by a true danger within this many steps of it. */
const MATCH_STEP_COUNT = 15;
/** A train is unobserved after this many steps without a fix in the open. */
const SILENCE_STEP_COUNT = 5;

function isObserved({ fixesM }, tunnels, step) {
  return fixesM
    .slice(step - SILENCE_STEP_COUNT, step)
    .some(
      (fixM) =>
        fixM !== null &&
        tunnels.every(({ fromM, toM }) => fixM < fromM || fixM > toM)
    );
}

function isInTunnel({ states }, tunnels, step) {
  const noiseMarginM = 10;
  return tunnels.some(
    ({ fromM, toM }) =>
      fromM - noiseMarginM <= states[step].chainageM &&
      states[step].chainageM <= toM + noiseMarginM
  );
}

function areTrainsObserved({ trains, tunnels }, trainIds, step) {
  return trains
    .filter(({ id }) => trainIds.includes(id))
    .every(
      (train) =>
        isObserved(train, tunnels, step) && !isInTunnel(train, tunnels, step)
    );
}

/** The steps from `startStep` for which the danger lasts, up to the first contact. */
function listDangerSteps(dangersByStep, key, startStep) {
  const steps = [];
  for (let step = startStep; dangersByStep[step]?.has(key); step++) {
    steps.push(step);
    if (dangersByStep[step].get(key) === 0) break;
  }
  return steps;
}

/** From the start of the warning to contact. Null if it was on from the first step. */
function measureWarningSeconds(
  { dangersByStep, warningKeysByStep },
  key,
  step
) {
  for (let index = step; index >= WARM_UP_STEP_COUNT; index--) {
    if (!warningKeysByStep[index].includes(key)) {
      return step - index - 1 + dangersByStep[step].get(key);
    }
  }
  return null;
}

function assessDanger(run, key, startStep) {
  const { scenario, dangersByStep, warningKeysByStep, alarms } = run;
  const [kind, ...ids] = key.split(':');
  const warnedStep = listDangerSteps(dangersByStep, key, startStep).find(
    (step) => warningKeysByStep[step].includes(key)
  );
  const observedStepCount = dangersByStep.filter(
    (dangers, step) =>
      step >= startStep &&
      dangers.has(key) &&
      areTrainsObserved(scenario, ids, step)
  ).length;
  const isMissed = warnedStep === undefined;
  return {
    key,
    kind,
    startStep,
    isMissed,
    isLate: !isMissed && warnedStep > startStep,
    warningSeconds: isMissed
      ? null
      : measureWarningSeconds(run, key, warnedStep),
    isSustained: observedStepCount >= MATCH_STEP_COUNT,
    hasAlarm: alarms.some((alarm) => alarm.key === key),
  };
}

function classifyAlarm({ scenario, dangersByStep }, { key, trainIds, step }) {
  const isJustified = dangersByStep
    .slice(Math.max(0, step - MATCH_STEP_COUNT), step + MATCH_STEP_COUNT)
    .some((dangers) => dangers.has(key));
  if (isJustified) return 'justified';
  return areTrainsObserved(scenario, trainIds, step)
    ? 'false'
    : 'precautionary';
}

/** Assesses the start of each true danger, and classifies each alarm. */
export function compareWithTruth(scenario) {
  const dangersByStep = Array.from({ length: STEP_COUNT }, (_, step) =>
    findTrueDangers(scenario, step)
  );
  const run = { scenario, dangersByStep, ...runProductRules(scenario) };
  const collisionSteps = findCollisionSteps(scenario);
  const isBeforeCollision = (key, step) =>
    step < (collisionSteps.get(key) ?? Infinity);

  const dangers = [];
  for (let step = WARM_UP_STEP_COUNT + 1; step <= LAST_ASSESSED_STEP; step++) {
    for (const key of dangersByStep[step].keys()) {
      if (!dangersByStep[step - 1].has(key) && isBeforeCollision(key, step)) {
        dangers.push(assessDanger(run, key, step));
      }
    }
  }
  const alarmVerdicts = run.alarms
    .filter(
      ({ key, step }) =>
        step <= LAST_ASSESSED_STEP && isBeforeCollision(key, step)
    )
    .map((alarm) => classifyAlarm(run, alarm));
  return { dangers, alarmVerdicts };
}
