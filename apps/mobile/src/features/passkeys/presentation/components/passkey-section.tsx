import type { ReactNode } from 'react';

import { AppText, QueryView, Section } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiQuery } from '@/core/queries/use-api-query';

import { usePasskeyRepository } from '../passkey-repository-context';
import { AddPasskeyButton } from './add-passkey-button';
import { PasskeyRow } from './passkey-row';

export function PasskeySection(): ReactNode {
  const isSupported = useDependencies().passkeyAuthenticator.isSupported();
  const repository = usePasskeyRepository();
  const query = useApiQuery({
    queryKey: ['passkeys'],
    loadData: () => repository.listPasskeys(),
  });

  return (
    <Section title={formatMessage('passkeys.title')}>
      <AppText variant="detail" tone="neutral">
        {formatMessage(
          isSupported ? 'passkeys.description' : 'passkeys.unsupported'
        )}
      </AppText>
      <QueryView query={query}>
        {(passkeys) => (
          <>
            {passkeys.map((passkey) => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
            {isSupported && <AddPasskeyButton variant="secondary" />}
          </>
        )}
      </QueryView>
    </Section>
  );
}
