import { type CreateOrder, createOrderSchema } from '@railhead/contracts';
import type { UseFormReturn } from 'react-hook-form';

import { formatMessage } from '@/core/i18n/format-message';

const PLACEHOLDER_NAMES = ['chainage', 'speed', 'station'] as const;

/** The server's rules, and that no placeholder of a template is left in the text. */
export const orderFormSchema = createOrderSchema.superRefine(
  ({ text }, context) => {
    const placeholder = PLACEHOLDER_NAMES.map((name) =>
      formatMessage(`orderTemplate.placeholder.${name}`)
    ).find((candidate) => text.includes(candidate));
    if (!placeholder) return;
    context.addIssue({
      code: 'custom',
      path: ['text'],
      message: formatMessage('orderCompose.unfilledPlaceholder', {
        placeholder,
      }),
    });
  }
);

export interface OrderFieldProps {
  readonly form: UseFormReturn<CreateOrder, unknown, CreateOrder>;
}
