import type { Line } from '@railhead/contracts';

import { getRoleRoom, getUnitRoom } from '../../core/realtime/rooms.ts';
import type { LiveInputs } from '../alarms/live-inputs-reader.ts';

/** What a batch of fixes needs to know about its line. */
export interface LineContext {
  readonly line: Line;
  readonly driverIdsByTrain: ReadonlyMap<string, string | null>;
  /** The recipients of positions other than dispatchers. */
  readonly fieldRooms: readonly string[];
}

export function createLineContext({
  line,
  trains,
  workSites,
}: LiveInputs): LineContext {
  return {
    line,
    driverIdsByTrain: new Map(
      trains.map(({ id, driverUserId }) => [id, driverUserId])
    ),
    fieldRooms: [
      getRoleRoom(line.id, 'driver'),
      getRoleRoom(line.id, 'inspector'),
      ...workSites
        .filter(({ checkedInAt }) => checkedInAt !== null)
        .map(({ unitId }) => getUnitRoom(line.id, unitId)),
    ],
  };
}
