// Feeds the reported fixes of a scenario through the rules, as the server and the app do.
import {
  applyFix,
  evaluateLine,
  evaluateMovements,
  getSubjectKey,
  listClosingPairs,
  listCrewThreats,
  listDriverWarnings,
  resolveLineOccupancy,
  toIsoInstant,
} from '@railhead/domain';

import { STEP_COUNT, WARM_UP_STEP_COUNT } from './scenarios.ts';

const ACTIVE_WORK_SITE = {
  startAt: '1970-01-01T00:00:00.000Z',
  endAt: '1970-01-02T00:00:00.000Z',
  checkedInAt: null,
  endedAt: null,
  authorisedTrainIds: [],
};

function toRecord(range) {
  return { ...range, fromKm: range.fromM / 1000, toKm: range.toM / 1000 };
}

function createRecords({ tunnels, trains, areas }) {
  const listAreas = (kind) =>
    areas.filter((area) => area.kind === kind).map(toRecord);
  return {
    trains,
    gradients: [],
    tunnels: tunnels.map(toRecord),
    zones: listAreas('zone'),
    workSites: listAreas('work_site').map((area) => ({
      ...area,
      ...ACTIVE_WORK_SITE,
    })),
  };
}

function getApproachKey(...trainIds) {
  return `approach:${trainIds.sort().join(':')}`;
}

function listWarningKeys(line, workSites) {
  const keys = listClosingPairs(line.trains).map(({ lower, upper }) =>
    getApproachKey(lower.id, upper.id)
  );
  for (const train of line.trains) {
    for (const { kind, area } of listDriverWarnings(line, train.id)) {
      if (kind === 'area') keys.push(`entry:${train.id}:${area.id}`);
    }
    for (const workSite of workSites) {
      const [threat] = listCrewThreats([train], [workSite]);
      if (threat && threat.kind !== 'distant') {
        keys.push(`crew:${train.id}:${workSite.id}`);
      }
    }
  }
  return keys;
}

function describeAlarm({ kind, trainId, otherTrainId, zoneId, workSiteId }) {
  return kind === 'train_proximity'
    ? {
        key: getApproachKey(trainId, otherTrainId),
        trainIds: [trainId, otherTrainId],
      }
    : { key: `entry:${trainId}:${zoneId ?? workSiteId}`, trainIds: [trainId] };
}

function applyStepFixes(records, trackingStates, step) {
  const time = toIsoInstant(step * 1000);
  return records.trains
    .filter(({ fixesM }) => fixesM[step] !== null)
    .map(({ id, fixesM }) => {
      const previousState = trackingStates.get(id) ?? null;
      const fix = {
        trainId: id,
        time,
        receivedAt: time,
        km: fixesM[step] / 1000,
      };
      const state = applyFix(previousState, fix, records);
      trackingStates.set(id, state);
      return {
        previous: previousState?.position ?? null,
        current: state.position,
      };
    });
}

/** Returns the warnings shown at each step, and the entry and proximity alarms. */
export function runProductRules(scenario) {
  const records = createRecords(scenario);
  const trackingStates = new Map();
  const activeAlarms = new Map();
  const warningKeysByStep = [];
  const alarms = [];

  const recordTransitions = (transitions, step) => {
    for (const { type, occurrence, subject } of transitions) {
      if (type === 'cleared') {
        activeAlarms.delete(getSubjectKey(subject));
        continue;
      }
      activeAlarms.set(getSubjectKey(occurrence), occurrence);
      if (occurrence.kind !== 'tunnel_overdue') {
        alarms.push({ ...describeAlarm(occurrence), step });
      }
    }
  };

  for (let step = 0; step < STEP_COUNT; step++) {
    const movements = applyStepFixes(records, trackingStates, step);
    if (step < WARM_UP_STEP_COUNT) continue;
    const positions = [...trackingStates.values()].map(
      (state) => state.position
    );
    const line = resolveLineOccupancy({ ...records, positions }, step * 1000);
    recordTransitions(
      evaluateMovements(line, [...activeAlarms.values()], movements),
      step
    );
    recordTransitions(evaluateLine(line, [...activeAlarms.values()]), step);
    warningKeysByStep[step] = listWarningKeys(line, records.workSites);
  }
  return { warningKeysByStep, alarms };
}
