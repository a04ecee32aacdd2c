// A Socket.IO stand-in without a database or sign-in, for work on a socket client.
import { SystemClock } from '@railhead/server';
import { Server } from 'socket.io';

import { replayEvents } from './replay-events.ts';

const port = Number(process.env.PORT || 3001);

new Server(port, { transports: ['websocket'] }).on('connection', (socket) =>
  replayEvents(socket, new SystemClock())
);
console.log(`Replaying events at ws://localhost:${port}`);
