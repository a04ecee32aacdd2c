// Generates the true motion of trains and the fixes that their receivers report.
// Distances are in metres; a step is one second.

export const STEP_COUNT = 240;
/** A danger that starts later is not assessed: the run ends before its contact. */
export const LAST_ASSESSED_STEP = STEP_COUNT - 60;
/** Receivers report during these first steps, but nothing is evaluated yet. */
export const WARM_UP_STEP_COUNT = 12;

const TRACKS = ['up', 'down', 'both'];
const MAX_SPEED_M_PER_SECOND = 120 / 3.6;
const ACCELERATION_M_PER_SECOND_SQUARED = 0.4;
const NOISE_STANDARD_DEVIATION_M = 3;
const DROP_PROBABILITY = 0.1;

/** The Park-Miller generator. */
export function createRandom(seed) {
  let state = seed;
  const drawFraction = () =>
    (state = (state * 48_271) % 0x7fffffff) / 0x7fffffff;
  return {
    drawBoolean: (probability) => drawFraction() < probability,
    drawUniform: (min, max) => min + drawFraction() * (max - min),
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)],
    drawNormal: () =>
      Math.sqrt(-2 * Math.log(drawFraction())) *
      Math.cos(2 * Math.PI * drawFraction()),
  };
}

function integrateMotion({ startM, sign, speed, finalSpeed, changeStep }) {
  let chainageM = startM;
  return Array.from({ length: STEP_COUNT }, (_, step) => {
    if (step >= changeStep) {
      const limit = ACCELERATION_M_PER_SECOND_SQUARED;
      speed += Math.max(-limit, Math.min(limit, finalSpeed - speed));
    }
    chainageM += sign * speed;
    return { chainageM, velocity: sign * speed };
  });
}

/** The reported chainage at each step, or null where there is no fix. */
function generateFixes(random, states, tunnels) {
  const outageStep = random.drawUniform(WARM_UP_STEP_COUNT, STEP_COUNT);
  const outageStepCount = random.drawBoolean(0.3)
    ? random.drawUniform(5, 90)
    : 0;
  const driftsInTunnels = random.drawBoolean(0.5);
  return states.map(({ chainageM }, step) => {
    const isInOutage =
      step >= outageStep && step < outageStep + outageStepCount;
    if (isInOutage || random.drawBoolean(DROP_PROBABILITY)) return null;
    const tunnel = tunnels.find(
      ({ fromM, toM }) => fromM <= chainageM && chainageM <= toM
    );
    if (!tunnel) {
      return chainageM + random.drawNormal() * NOISE_STANDARD_DEVIATION_M;
    }
    return driftsInTunnels
      ? random.drawUniform(tunnel.fromM, tunnel.toM)
      : null;
  });
}

function generateTrain(random, tunnels, overrides) {
  const drawSpeed = () =>
    random.drawBoolean(0.2)
      ? 0
      : random.drawUniform(1.5, MAX_SPEED_M_PER_SECOND);
  const train = {
    track: random.drawItem(TRACKS),
    lengthM: random.drawItem([0, 0, 120, 400]),
    wagonSide: random.drawItem(['up', 'down']),
    sign: random.drawItem([1, -1]),
    speed: drawSpeed(),
    finalSpeed: drawSpeed(),
    changeStep: random.drawUniform(WARM_UP_STEP_COUNT, 2 * STEP_COUNT),
    ...overrides,
  };
  const states = integrateMotion(train);
  return { ...train, states, fixesM: generateFixes(random, states, tunnels) };
}

function generateRange(random, [minFromM, maxFromM], [minLengthM, maxLengthM]) {
  const fromM = Math.round(random.drawUniform(minFromM, maxFromM));
  const lengthM = Math.round(random.drawUniform(minLengthM, maxLengthM));
  return { fromM, toM: fromM + lengthM };
}

function generateArea(random, kind) {
  return {
    ...generateRange(random, [14_000, 24_000], [100, 800]),
    id: kind,
    kind,
    track: random.drawItem(TRACKS),
  };
}

/** A train starts in the open, so that its position and speed are known once. */
function drawStartM(random, tunnels) {
  const startM = random.drawUniform(14_000, 24_000);
  const isNearTunnel = tunnels.some(
    ({ fromM, toM }) => fromM - 500 < startM && startM < toM + 500
  );
  return isNearTunnel ? drawStartM(random, tunnels) : startM;
}

/** Three trains, a zone, a work site and, in half of the scenarios, a tunnel. */
export function generateMixedScenario(random) {
  const tunnels = random.drawBoolean(0.5)
    ? [generateRange(random, [15_000, 22_000], [200, 3000])]
    : [];
  return {
    tunnels,
    areas: [generateArea(random, 'zone'), generateArea(random, 'work_site')],
    trains: ['a', 'b', 'c'].map((id) =>
      generateTrain(random, tunnels, {
        id,
        startM: drawStartM(random, tunnels),
      })
    ),
  };
}

/** Two trains that start 30 m to 1.5 km apart on an otherwise empty line. */
export function generatePairScenario(random, lowerOverrides, upperOverrides) {
  const upperStartM = 20_000 + random.drawUniform(30, 1500);
  return {
    tunnels: [],
    areas: [],
    trains: [
      generateTrain(random, [], { id: 'a', startM: 20_000, ...lowerOverrides }),
      generateTrain(random, [], {
        id: 'b',
        startM: upperStartM,
        ...upperOverrides,
      }),
    ],
  };
}
