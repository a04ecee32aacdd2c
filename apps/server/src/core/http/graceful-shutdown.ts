import { type INestApplication, Logger } from '@nestjs/common';

const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];
/** A client on a stalled link never closes its connection. */
const SHUTDOWN_TIMEOUT_MS = 5000;

const logger = new Logger('Shutdown');

function exitAfterTimeout(): void {
  setTimeout(() => {
    logger.warn(`Connections still open after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit();
  }, SHUTDOWN_TIMEOUT_MS);
}

/** On a signal, the process answers the requests in progress and exits with code 0. */
export function enableGracefulShutdown(app: INestApplication): void {
  app.enableShutdownHooks(SHUTDOWN_SIGNALS, { useProcessExit: true });
  for (const signal of SHUTDOWN_SIGNALS) process.once(signal, exitAfterTimeout);
}
