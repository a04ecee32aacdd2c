import { type CreateSession, createSessionSchema } from '@railhead/contracts';
import type { ReactNode } from 'react';

import { AppButton, ButtonRow, Column } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { ApiError, NetworkError } from '@/core/errors/app-error';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { FormError, TextField, useAppForm } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import type { SignInRepository } from '../../../domain/sign-in-repository';

interface CodeStepProps {
  readonly repository: SignInRepository;
  readonly email: string;
  readonly onChangeEmail: () => void;
}

export function CodeStep({
  repository,
  email,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { sessionStore } = useDependencies();
  const showMessage = useSnackbar();
  const form = useAppForm(createSessionSchema, { email, code: '' });
  const sessionRequest = useApiMutation({
    sendWrite: (input: CreateSession) =>
      repository
        .createSession(input)
        .map((session) =>
          sessionStore.getState().startSession(session, 'code')
        ),
    onError: (error) =>
      form.setError(error instanceof ApiError ? 'code' : 'root', {
        message: error.message,
      }),
  });
  const codeRequest = useApiMutation({
    sendWrite: () => repository.requestCode({ email }),
    onSuccess: () => {
      form.reset();
      showMessage(formatMessage('signIn.codeResent'));
    },
  });
  const submitForm = form.handleSubmit((input) => sessionRequest.mutate(input));

  return (
    <Column gap="lg">
      <TextField
        control={form.control}
        name="code"
        label={formatMessage('signIn.code')}
        hint={formatMessage('signIn.codeHint', { email })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <FormError control={form.control} />
      <AppButton
        label={formatMessage(
          sessionRequest.error instanceof NetworkError
            ? 'common.retry'
            : 'signIn.submit'
        )}
        isLoading={sessionRequest.isPending}
        onPress={submitForm}
      />
      <ButtonRow>
        <AppButton
          variant="text"
          label={formatMessage('signIn.resendCode')}
          isLoading={codeRequest.isPending}
          onPress={codeRequest.mutate}
        />
        <AppButton
          variant="text"
          label={formatMessage('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </ButtonRow>
    </Column>
  );
}
