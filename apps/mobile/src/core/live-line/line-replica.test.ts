import * as fc from 'fast-check';

import { LineReplica } from './line-replica';
import { applyZone } from './snapshot-changes';

const line = { version: 1 };

function createSnapshot(revision, parts = {}) {
  return {
    revision,
    trains: [],
    zones: [],
    workSites: [],
    alarms: [],
    orders: [],
    positions: [],
    fixRejections: [],
    ...parts,
  };
}

function createReplica(snapshot = createSnapshot(0)) {
  const replica = new LineReplica();
  replica.setSnapshot(line, snapshot);
  replica.markSnapshotRequested();
  return replica;
}

function addZoneChange(replica, revision, fields) {
  replica.addChange({
    revision,
    applyChange: (records) =>
      applyZone(records, { id: 'zone', active: true, ...fields }),
  });
}

test('events in any order give the state of the newest revision', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 1 }),
      (revisions) => {
        const replica = createReplica();
        for (const revision of revisions)
          addZoneChange(replica, revision, { version: revision });
        expect(replica.liveLine.zones).toMatchObject([
          { version: Math.max(...revisions) },
        ]);
      }
    )
  );
});

test('a slow snapshot does not remove a zone created after it was read', () => {
  const replica = createReplica();
  addZoneChange(replica, 2);
  replica.setSnapshot(line, createSnapshot(1));
  expect(replica.liveLine.zones).toHaveLength(1);
});

test('a late event does not restore a zone that the snapshot lacks', () => {
  const replica = createReplica(createSnapshot(5));
  addZoneChange(replica, 4);
  expect(replica.liveLine.zones).toEqual([]);
});

test('a snapshot of a restored database replaces a higher revision', () => {
  const replica = createReplica(createSnapshot(90));
  replica.setSnapshot(line, createSnapshot(7, { zones: [{ id: 'zone' }] }));
  expect(replica.liveLine.zones).toHaveLength(1);
});

test('an older position does not replace a newer one', () => {
  const replica = createReplica();
  replica.addPositions([
    { trainId: 'train', time: '2027-01-08T01:00:02.000Z', km: 2 },
  ]);
  replica.addPositions([
    { trainId: 'train', time: '2027-01-08T01:00:01.000Z', km: 1 },
  ]);
  expect(replica.liveLine.positions.train.km).toBe(2);
});
