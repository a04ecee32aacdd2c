import { createTestLine, getSnapshot } from '../../support/test-line.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

/** A line with a dispatcher and one connected terminal. */
export async function createTrackedLine(server) {
  const { line, dispatcher } = await createTestLine(server);
  return {
    line,
    dispatcher,
    terminal: await connectTestTerminal(server, line),
    readSnapshot: () => getSnapshot(dispatcher),
  };
}
