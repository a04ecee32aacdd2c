import { beforeAll, describe, expect, test } from 'vitest';

import { compareWithTruth } from './compare-with-truth.ts';
import { runProductRules } from './run-product-rules.ts';
import {
  createRandom,
  generateMixedScenario,
  generatePairScenario,
} from './scenarios.ts';

const SEED = Number(process.env.SIMULATION_SEED ?? 1435);
const MIXED_SCENARIO_COUNT = 1000;
const PAIR_SCENARIO_COUNT = 200;

describe(`${MIXED_SCENARIO_COUNT} random scenarios`, () => {
  let dangers;
  let alarmVerdicts;

  const countAlarms = (verdict) =>
    alarmVerdicts.filter((candidate) => candidate === verdict).length;

  const findShortestWarningSeconds = (kind) =>
    Math.min(
      ...dangers
        .filter((danger) => danger.kind === kind)
        .flatMap((danger) => danger.warningSeconds ?? [])
    );

  function printReport() {
    for (const kind of ['entry', 'crew', 'approach']) {
      const matches = dangers.filter((danger) => danger.kind === kind);
      console.log(kind, {
        dangerCount: matches.length,
        missCount: matches.filter((danger) => danger.isMissed).length,
        lateCount: matches.filter((danger) => danger.isLate).length,
        shortestWarningSeconds: Math.floor(findShortestWarningSeconds(kind)),
      });
    }
    console.log('alarms', {
      justifiedCount: countAlarms('justified'),
      precautionaryCount: countAlarms('precautionary'),
      falseCount: countAlarms('false'),
    });
  }

  beforeAll(() => {
    const random = createRandom(SEED);
    const results = Array.from({ length: MIXED_SCENARIO_COUNT }, () =>
      compareWithTruth(generateMixedScenario(random))
    );
    dangers = results.flatMap((result) => result.dangers);
    alarmVerdicts = results.flatMap((result) => result.alarmVerdicts);
    printReport();
  });

  test.each(['entry', 'crew', 'approach'])(
    'warn of every %s danger',
    (kind) => {
      const matches = dangers.filter((danger) => danger.kind === kind);

      expect(matches.length).toBeGreaterThan(300);
      expect(matches.filter((danger) => danger.isMissed)).toEqual([]);
    }
  );

  test('warn a driver at least 55 s before an entry', () => {
    expect(findShortestWarningSeconds('entry')).toBeGreaterThanOrEqual(55);
  });

  test('raise an alarm for every entry or approach that is observed for 15 s', () => {
    const unreportedDangers = dangers.filter(
      ({ kind, isSustained, hasAlarm }) =>
        kind !== 'crew' && isSustained && !hasAlarm
    );

    expect(unreportedDangers).toEqual([]);
  });

  test('keep false alarms under 2% of all alarms', () => {
    expect(countAlarms('false') / alarmVerdicts.length).toBeLessThan(0.02);
  });
});

describe(`${PAIR_SCENARIO_COUNT} random pairs raise no alarm`, () => {
  const PARKED = { speed: 0, finalSpeed: 0, track: 'both' };

  test.each([
    [
      'meeting on different tracks',
      { track: 'up', sign: 1 },
      { track: 'down', sign: -1 },
    ],
    ['moving apart', { track: 'both', sign: -1 }, { track: 'both', sign: 1 }],
    ['parked', PARKED, PARKED],
  ])('when %s', (_name, lowerTrain, upperTrain) => {
    const random = createRandom(SEED);

    const alarms = Array.from({ length: PAIR_SCENARIO_COUNT }, () =>
      generatePairScenario(random, lowerTrain, upperTrain)
    ).flatMap((scenario) => runProductRules(scenario).alarms);

    expect(alarms).toEqual([]);
  });
});
