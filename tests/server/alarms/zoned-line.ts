import { reportTestHazard } from '../../support/test-hazard.ts';
import { createTestLine } from '../../support/test-line.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

/** A line with one terminal and, by default, the zone 9.8-10.2 on both tracks. */
export async function createZonedLine(server, hazardFields) {
  const { line, dispatcher } = await createTestLine(server);
  const hazard = await reportTestHazard(dispatcher, hazardFields);
  return {
    line,
    dispatcher,
    hazard,
    terminal: await connectTestTerminal(server, line),
  };
}
