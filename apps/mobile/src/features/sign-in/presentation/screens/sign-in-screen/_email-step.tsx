import { type RequestCode, requestCodeSchema } from '@railhead/contracts';
import type { ReactNode } from 'react';

import { AppButton, Column } from '@/core/components';
import { NetworkError } from '@/core/errors/app-error';
import { FormError, showFormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import type { SignInRepository } from '../../../domain/sign-in-repository';

interface EmailStepProps {
  readonly repository: SignInRepository;
  readonly initialEmail: string;
  readonly onCodeSent: (email: string) => void;
}

export function EmailStep({
  repository,
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const form = useAppForm(requestCodeSchema, { email: initialEmail });
  const codeRequest = useApiMutation({
    sendWrite: (input: RequestCode) => repository.requestCode(input),
    onSuccess: (_output, { email }) => onCodeSent(email),
    onError: (error) => showFormError(form, error),
  });
  const submitForm = form.handleSubmit((input) => codeRequest.mutate(input));

  return (
    <Column gap="lg">
      <TextField
        control={form.control}
        name="email"
        label={formatMessage('signIn.email')}
        hint={formatMessage('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} />
      <AppButton
        label={formatMessage(
          codeRequest.error instanceof NetworkError
            ? 'common.retry'
            : 'signIn.sendCode'
        )}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}
