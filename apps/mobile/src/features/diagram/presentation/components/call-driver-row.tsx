import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiQuery } from '@/core/queries/use-api-query';

import { useTrainRepository } from '../train-repository-context';

/** For a dispatcher only. Empty if the driver has no contact phone. */
export function CallDriverRow({
  userId,
}: {
  readonly userId: string;
}): ReactNode {
  const { system } = useDependencies();
  const repository = useTrainRepository();
  const contactQuery = useApiQuery({
    queryKey: ['driver-contact', userId],
    loadData: () => repository.getDriverContact(userId),
  });
  const phone = contactQuery.data?.contactPhone;
  if (!phone) return null;
  return (
    <ListRow
      icon={Phone}
      tone="primary"
      title={formatMessage('train.callDriver')}
      subtitle={phone}
      onPress={() => system.dialPhoneNumber(phone)}
    />
  );
}
