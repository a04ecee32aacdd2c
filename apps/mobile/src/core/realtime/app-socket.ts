import type {
  ClientToServerEvents,
  ServerToClientEvents,
} from '@railhead/contracts';
import { io, type Socket } from 'socket.io-client';

import type { Clock, DeviceSystem, Unsubscribe } from '../adapters/system';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
const CONNECT_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 3000;
/** Three of the server's ping intervals. */
const WATCHDOG_TIMEOUT_MS = 15_000;

export type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

export function createAppSocket(serverUrl: string, token: string): AppSocket {
  return io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

interface ConnectionOptions {
  readonly socket: AppSocket;
  readonly clock: Clock;
  readonly system: DeviceSystem;
  /** Called when the server refuses or closes the socket, as it does after an account change. */
  readonly onRefused: () => void;
}

/** Connects `socket`, and reconnects in the cases that Socket.IO does not. */
export function maintainConnection({
  socket,
  clock,
  system,
  onRefused,
}: ConnectionOptions): Unsubscribe {
  let cancelRetry: Unsubscribe | undefined;
  let cancelWatchdog: Unsubscribe | undefined;

  /** Android pauses the timers with which Socket.IO detects a dead link and retries. */
  function resetWatchdog(): void {
    cancelWatchdog?.();
    cancelWatchdog = clock.scheduleInterval(() => {
      if (!system.isInForeground()) socket.disconnect().connect();
    }, WATCHDOG_TIMEOUT_MS);
  }

  function handleConnectError(): void {
    if (socket.active) return;
    onRefused();
    cancelRetry?.();
    cancelRetry = clock.scheduleTimeout(
      () => socket.connect(),
      MAX_RECONNECT_DELAY_MS
    );
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    if (reason !== 'io server disconnect') return;
    onRefused();
    socket.connect();
  }

  // After a period in the background, a dead socket can still report `connected`.
  const stopWatchingForeground = system.watchForeground((isInForeground) => {
    if (isInForeground) socket.disconnect().connect();
  });
  const stopWatchingNetwork = system.watchNetworkRestored(() => {
    if (!socket.connected) socket.disconnect().connect();
  });
  resetWatchdog();
  socket.io.on('open', resetWatchdog).on('ping', resetWatchdog);
  socket
    .on('connect_error', handleConnectError)
    .on('disconnect', handleDisconnect)
    .connect();

  return () => {
    cancelRetry?.();
    stopWatchingForeground();
    stopWatchingNetwork();
    cancelWatchdog?.();
    socket.io.off('open', resetWatchdog).off('ping', resetWatchdog);
    socket
      .off('connect_error', handleConnectError)
      .off('disconnect', handleDisconnect)
      .disconnect();
  };
}
