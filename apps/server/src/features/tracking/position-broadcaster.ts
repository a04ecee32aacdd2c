import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  MS_PER_SECOND,
  resolveCurrentPosition,
  type TrainPosition,
} from '@railhead/domain';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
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
  /** The last position that this instance published, by train id. */
  readonly positions: Map<string, TrainPosition>;
  context: LineContext;
}

@Injectable()
export class PositionBroadcaster implements OnModuleInit {
  private readonly channels = new Map<string, LineChannel>();

  constructor(
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
    private readonly publisher: EventPublisher
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask(
      'publish-tunnel-entries',
      MS_PER_SECOND,
      async () => this.publishTunnelEntries()
    );
  }

  publishPositions(
    context: LineContext,
    positions: readonly TrainPosition[]
  ): void {
    const channel =
      this.channels.get(context.line.id) ?? this.openChannel(context);
    channel.context = context;
    for (const position of positions)
      channel.positions.set(position.trainId, position);
    for (const throttle of channel.throttles) throttle.addPositions(positions);
  }

  /** Keeps a waiting position from putting a removed train back on the diagrams. */
  discardPosition(lineId: string, trainId: string): void {
    const channel = this.channels.get(lineId);
    if (!channel) return;
    channel.positions.delete(trainId);
    for (const throttle of channel.throttles) throttle.discardPosition(trainId);
  }

  /** A train that fell silent at a portal enters the tunnel without a fix. */
  private publishTunnelEntries(): void {
    const nowMs = this.clock.getNowMs();
    for (const { context, positions } of this.channels.values()) {
      const tunnelEntries = [...positions.values()]
        .filter(({ inTunnel }) => !inTunnel)
        .map((position) =>
          resolveCurrentPosition(position, context.line.tunnels, nowMs)
        )
        .filter(({ inTunnel }) => inTunnel);
      this.publishPositions(context, tunnelEntries);
    }
  }

  private openChannel(context: LineContext): LineChannel {
    const lineId = context.line.id;
    const dispatcherRooms = [getRoleRoom(lineId, 'dispatcher')];
    const channel: LineChannel = {
      context,
      positions: new Map(),
      throttles: [
        new PositionThrottle(DISPATCHER_LIMITS, (positions) =>
          this.publisher.emitEvent(dispatcherRooms, 'position', positions)
        ),
        new PositionThrottle(FIELD_LIMITS, (positions) =>
          this.publisher.emitEvent(
            channel.context.fieldRooms,
            'position',
            positions
          )
        ),
      ],
    };
    this.channels.set(lineId, channel);
    return channel;
  }
}
