import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useRef } from 'react';

import { useDependencies } from '../dependencies/app-dependencies';
import type { AppError, AppResult } from '../errors/app-error';
import { reloadQueries, unwrapResult } from './query-client';

interface ApiMutationOptions<Input, Output> {
  readonly sendWrite: (
    input: Input,
    idempotencyKey: string
  ) => AppResult<Output>;
  readonly onSuccess?: (output: Output, input: Input) => void;
  /** Defaults to showing the message in a snackbar. */
  readonly onError?: (error: AppError) => void;
}

/**
 * A write that needs a connection. Until it succeeds, equal input reuses its
 * idempotency key, so a retry after a lost response is applied once. Success
 * reloads every query.
 */
export function useApiMutation<Output, Input = void>({
  sendWrite,
  onSuccess,
  onError,
}: ApiMutationOptions<Input, Output>): UseMutationResult<
  Output,
  AppError,
  Input
> {
  const { system, snackbarStore } = useDependencies();
  const queryClient = useQueryClient();
  const attemptRef = useRef<{ input: Input; key: string }>(null);

  return useMutation({
    mutationFn: (input: Input) => {
      if (!attemptRef.current || !isEqual(attemptRef.current.input, input)) {
        attemptRef.current = { input, key: system.createUuid() };
      }
      return unwrapResult(sendWrite(input, attemptRef.current.key));
    },
    onSuccess: (output, input) => {
      attemptRef.current = null;
      void reloadQueries(queryClient);
      onSuccess?.(output, input);
    },
    onError:
      onError ??
      ((error) => snackbarStore.getState().showMessage(error.message)),
  });
}
