import { Injectable } from '@nestjs/common';
import type { TrainPosition } from '@railhead/domain';

import { EventPublisher } from '../../core/realtime/event-publisher.ts';
import { getRoleRoom } from '../../core/realtime/rooms.ts';
import type { LineContext } from './line-context.ts';
import { PositionThrottle, type ThrottleLimits } from './position-throttle.ts';

const DISPATCHER_LIMITS: ThrottleLimits = {
  intervalMs: 10,
  maxPositionCount: Infinity,
};

/** Without a cap, traffic to drivers grows with the square of the train count. */
const FIELD_LIMITS: ThrottleLimits = { intervalMs: 200, maxPositionCount: 20 };

interface LineChannel {
  readonly throttles: readonly PositionThrottle[];
  fieldRooms: readonly string[];
}

@Injectable()
export class PositionBroadcaster {
  private readonly channels = new Map<string, LineChannel>();

  constructor(private readonly publisher: EventPublisher) {}

  publishPositions(
    { line, fieldRooms }: LineContext,
    positions: readonly TrainPosition[]
  ): void {
    const channel = this.channels.get(line.id) ?? this.openChannel(line.id);
    channel.fieldRooms = fieldRooms;
    for (const throttle of channel.throttles) throttle.addPositions(positions);
  }

  /** Keeps a waiting position from putting a removed train back on the diagrams. */
  discardPosition(lineId: string, trainId: string): void {
    for (const throttle of this.channels.get(lineId)?.throttles ?? []) {
      throttle.discardPosition(trainId);
    }
  }

  private openChannel(lineId: string): LineChannel {
    const dispatcherRooms = [getRoleRoom(lineId, 'dispatcher')];
    const channel: LineChannel = {
      fieldRooms: [],
      throttles: [
        new PositionThrottle(DISPATCHER_LIMITS, (positions) =>
          this.publisher.emitEvent(dispatcherRooms, 'position', positions)
        ),
        new PositionThrottle(FIELD_LIMITS, (positions) =>
          this.publisher.emitEvent(channel.fieldRooms, 'position', positions)
        ),
      ],
    };
    this.channels.set(lineId, channel);
    return channel;
  }
}
