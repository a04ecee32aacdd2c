import { type Contact, contactSchema } from '@railhead/contracts';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { ListRow } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

import { useAccountRepository } from '../../account-repository-context';
import { FieldDialog } from './_field-dialog';

/** An empty field removes the number. */
const contactFormSchema = z
  .object({
    contactPhone: z.string().transform((text) => text.trim() || null),
  })
  .pipe(contactSchema);

function formatContact({ data, error }: ApiQuery<Contact>): string {
  if (data) return data.contactPhone ?? formatMessage('account.noContactPhone');
  return formatMessage(
    error ? 'account.contactPhoneUnavailable' : 'common.loading'
  );
}

export function ContactRow(): ReactNode {
  const repository = useAccountRepository();
  const [isEditing, setIsEditing] = useState(false);
  const query = useApiQuery({
    queryKey: ['account', 'contact'],
    loadData: () => repository.getContact(),
  });

  return (
    <>
      <ListRow
        icon={Phone}
        title={formatMessage('account.contactPhone')}
        subtitle={formatContact(query)}
        onPress={query.data ? () => setIsEditing(true) : query.refetch}
      />
      {isEditing && (
        <FieldDialog
          title={formatMessage('account.editContactPhone')}
          label={formatMessage('account.contactPhone')}
          hint={formatMessage('account.contactPhoneHint')}
          name="contactPhone"
          inputMode="tel"
          autoComplete="tel"
          schema={contactFormSchema}
          defaultValues={{ contactPhone: query.data?.contactPhone ?? '' }}
          saveValues={(contact) => repository.saveContact(contact)}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
