import type { CreateOrder, DispatchOrder } from '@railhead/contracts';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';

import { AppButton, Notice, Screen } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { ApiError } from '@/core/errors/app-error';
import {
  showFormError,
  TextField,
  useAppForm,
  useDiscardGuard,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { formatRecipients } from '../../../domain/order-recipients';
import { useOrderRepository } from '../../orders-context';
import { EntryField } from './_entry-field';
import { LinkFields } from './_link-fields';
import { orderFormSchema } from './_order-form-schema';
import { TemplateChips } from './_template-chips';
import { TrainPicker } from './_train-picker';

interface OrderFormProps {
  readonly initialValues: CreateOrder;
  /** The order that this one corrects. */
  readonly original?: DispatchOrder;
}

export function OrderForm({
  initialValues,
  original,
}: OrderFormProps): ReactNode {
  const { system } = useUserDependencies();
  const repository = useOrderRepository();
  // One id for every attempt, so that a retry after a lost response is not issued again.
  const [id] = useState(() => system.createUuid());
  const form = useAppForm(orderFormSchema, {
    ...initialValues,
    id,
    authorisesEntry: false,
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const creation = useApiMutation({
    sendWrite: (input: CreateOrder) => repository.createOrder(input),
    onSuccess: (order) => {
      releaseGuard();
      router.replace(`/order/${order.id}`);
    },
    onError: (error) => {
      if (error instanceof ApiError) showFormError(form, error);
      else
        form.setError('root', {
          message: formatMessage('orderCompose.noResponse'),
        });
    },
  });
  const isRunningOrder = original?.kind !== 'construction';

  return (
    <Screen
      title={formatMessage(
        original ? 'orderCompose.correctionTitle' : 'orders.new'
      )}
      subtitle={
        original
          ? formatMessage('orders.replaces', { number: original.number })
          : undefined
      }
      errorMessage={form.formState.errors.root?.message}
      footer={
        <AppButton
          icon={Send}
          label={formatMessage('orderCompose.send')}
          isLoading={creation.isPending}
          onPress={form.handleSubmit((input) => creation.mutate(input))}
        />
      }
    >
      {original && (
        <Notice
          tone="neutral"
          message={formatMessage('orderCompose.correctionNotice', {
            names: formatRecipients(original),
          })}
        />
      )}
      {original?.authorisesEntry && (
        <Notice
          tone="warning"
          message={formatMessage('orderCompose.entryEndsNotice')}
        />
      )}
      {isRunningOrder && <TrainPicker form={form} original={original} />}
      <TextField
        multiline
        control={form.control}
        name="text"
        label={formatMessage('orderCompose.text')}
      />
      {isRunningOrder && <EntryField form={form} />}
      {isRunningOrder && <TemplateChips form={form} />}
      {isRunningOrder && <LinkFields form={form} />}
    </Screen>
  );
}
