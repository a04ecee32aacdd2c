import { DEMO_TRAINS } from '@railhead/dev-support/demo-trains';

import type { DemoSessions } from '../demo-sessions.ts';
import { simulateTerminal } from './simulate-terminal.ts';

/** A driver has one session, so whoever signs in as a driver takes over that train. */
export async function startSimulator(sessions: DemoSessions): Promise<void> {
  for (const train of DEMO_TRAINS) {
    const driver = await sessions.resumeSession(train.driver.email);
    if (driver?.user.role === 'driver') await simulateTerminal(driver, train);
    else
      console.log(
        `Train ${train.code} moves only while ${train.driver.email} is signed in.`
      );
  }
}
