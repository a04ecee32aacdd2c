import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { Actor } from '../access/actor.ts';

type Events = DefaultEventsMap;

export type RealtimeServer = Server<Events, Events, Events, { actor: Actor }>;

export type ActorSocket<SocketActor extends Actor = Actor> = Socket<
  Events,
  Events,
  Events,
  { actor: SocketActor }
>;
