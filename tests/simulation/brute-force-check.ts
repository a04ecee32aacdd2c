// Finds the true dangers from the true positions. Imports nothing from the product.

function getTrueExtent(train, step) {
  const { chainageM } = train.states[step];
  return train.wagonSide === 'up'
    ? { fromM: chainageM, toM: chainageM + train.lengthM }
    : { fromM: chainageM - train.lengthM, toM: chainageM };
}

function getSeparationM(a, b) {
  return Math.max(0, a.fromM - b.toM, b.fromM - a.toM);
}

function sharesTrack(a, b) {
  return !['updown', 'downup'].includes(a.track + b.track);
}

function listPairDangers(a, b, step) {
  if (a.id >= b.id || !sharesTrack(a, b)) return [];
  const [stateA, stateB] = [a.states[step], b.states[step]];
  const closingSpeed =
    Math.sign(stateB.chainageM - stateA.chainageM) *
    (stateA.velocity - stateB.velocity);
  const gapM = getSeparationM(getTrueExtent(a, step), getTrueExtent(b, step));
  if (closingSpeed < 15 / 3.6 || gapM >= Math.max(500, 60 * closingSpeed)) {
    return [];
  }
  return [[`approach:${a.id}:${b.id}`, gapM / closingSpeed]];
}

function listAreaDangers(train, area, step) {
  if (getSeparationM(getTrueExtent(train, step), area) > 0) return [];
  const dangers = [];
  if (sharesTrack(train, area))
    dangers.push([`entry:${train.id}:${area.id}`, 0]);
  if (area.kind === 'work_site')
    dangers.push([`crew:${train.id}:${area.id}`, 0]);
  return dangers;
}

/** Maps the key of each danger at `step` to the seconds left until contact. */
export function findTrueDangers({ trains, areas }, step) {
  return new Map(
    trains.flatMap((train) => [
      ...areas.flatMap((area) => listAreaDangers(train, area, step)),
      ...trains.flatMap((other) => listPairDangers(train, other, step)),
    ])
  );
}

/** Maps each pair that collides to the step of the collision; later steps are not physical. */
export function findCollisionSteps({ trains }) {
  const collisionSteps = new Map();
  for (const a of trains) {
    for (const b of trains.filter(
      (other) => a.id < other.id && sharesTrack(a, other)
    )) {
      const step = a.states.findIndex(
        (_, index) =>
          getSeparationM(getTrueExtent(a, index), getTrueExtent(b, index)) ===
            0 ||
          Math.sign(a.states[index].chainageM - b.states[index].chainageM) !==
            Math.sign(a.startM - b.startM)
      );
      if (step >= 0) collisionSteps.set(`approach:${a.id}:${b.id}`, step);
    }
  }
  return collisionSteps;
}
