import { runQuery } from '@railhead/dev-support/databases';
import {
  SIGN_IN_CODES_PATH,
  TEST_LOGINS,
} from '@railhead/dev-support/test-logins';
import type { Express } from 'express';

import type { ConsoleMailer } from './console-mailer.ts';
import { SCENARIO_TRAIN } from './demo/alarms.ts';

/** Lets the account picker and the scenarios read the codes of their logins, and no others. */
export function addSignInCodeRoutes(
  express: Express,
  mailer: ConsoleMailer,
  databaseUrl: string
): void {
  for (const { email } of [
    ...Object.values(TEST_LOGINS),
    SCENARIO_TRAIN.driver,
  ]) {
    express.get(
      `/api${SIGN_IN_CODES_PATH}/${email}`,
      async (_request, response) => {
        // Used codes count towards the hourly quota, which switching roles would exhaust.
        await runQuery(
          databaseUrl,
          'DELETE FROM sign_in_code WHERE email = $1 AND remaining_attempt_count = 0',
          [email]
        );
        response.json({ code: mailer.getCode(email) });
      }
    );
  }
}
