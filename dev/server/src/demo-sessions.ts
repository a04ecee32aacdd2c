import type { User } from '@railhead/contracts';
import {
  ApiSession,
  createHttpClient,
  signInByCode,
} from '@railhead/dev-support/api-session';
import { runQuery } from '@railhead/dev-support/databases';

import type { ConsoleMailer } from './console-mailer.ts';

export interface DemoSessions {
  signIn(email: string): Promise<ApiSession>;
  /** The session of the last `signIn`, or null if it has ended. */
  resumeSession(email: string): Promise<ApiSession | null>;
}

/**
 * Stores the demo users' tokens in the dev database. Signing in at each restart
 * would exhaust their code quota and sign out a developer who is the driver.
 */
export async function openDemoSessions({
  serverUrl,
  databaseUrl,
  mailer,
}: {
  serverUrl: string;
  databaseUrl: string;
  mailer: ConsoleMailer;
}): Promise<DemoSessions> {
  await runQuery(
    databaseUrl,
    'CREATE TABLE IF NOT EXISTS demo_session (email text PRIMARY KEY, token text NOT NULL)'
  );

  return {
    async signIn(email) {
      const session = await signInByCode(serverUrl, email, () =>
        mailer.getCode(email)
      );
      await runQuery(
        databaseUrl,
        'INSERT INTO demo_session VALUES ($1, $2) ON CONFLICT (email) DO UPDATE SET token = $2',
        [email, session.token]
      );
      return session;
    },

    async resumeSession(email) {
      const [row] = await runQuery<{ token: string }>(
        databaseUrl,
        'SELECT token FROM demo_session WHERE email = $1',
        [email]
      );
      if (!row) return null;
      const http = createHttpClient(serverUrl, row.token);
      const { status, data: user } = await http.get<User>('/me');
      return status === 200
        ? new ApiSession(serverUrl, { token: row.token, user })
        : null;
    },
  };
}
