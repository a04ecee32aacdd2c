import { ROLES } from '@railhead/contracts';
import {
  SIGN_IN_CODES_PATH,
  TEST_LOGINS,
} from '@railhead/dev-support/test-logins';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Chip, Row, Section } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { HttpSignInRepository } from '@/features/sign-in/data/http-sign-in-repository';

const codeSchema = z.object({ code: z.string() });

/** Signs a test login in through the real routes, with the code that the dev server logged. */
export function AccountPicker(): ReactNode {
  const { publicApi, sessionStore } = useDependencies();
  const repository = new HttpSignInRepository(publicApi);
  const signIn = useApiMutation({
    sendWrite: (email: string) =>
      repository
        .requestCode({ email })
        .andThen(() =>
          publicApi.getJson(`${SIGN_IN_CODES_PATH}/${email}`, codeSchema)
        )
        .andThen(({ code }) => repository.createSession({ email, code })),
    // `restored` skips the passkey offer that follows a typed code.
    onSuccess: (session) =>
      sessionStore.getState().startSession(session, 'restored'),
  });

  return (
    <Section title="Test logins">
      <Row wrap style={signIn.isPending && { pointerEvents: 'none' }}>
        {ROLES.map((role) => (
          <Chip
            key={role}
            label={formatMessage(`role.${role}`)}
            onPress={() => signIn.mutate(TEST_LOGINS[role].email)}
          />
        ))}
      </Row>
    </Section>
  );
}
