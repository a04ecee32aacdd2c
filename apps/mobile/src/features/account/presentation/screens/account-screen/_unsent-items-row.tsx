import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import { useUser } from '@/core/session/use-user';

export function UnsentItemsRow(): ReactNode {
  const { role } = useUser();
  const count = useOutboxItems().length;
  if (role === null || role === 'admin') return null;
  return (
    <ListRow
      icon={CloudUpload}
      tone={count > 0 ? 'warning' : 'neutral'}
      title={formatMessage('account.unsentItems')}
      subtitle={formatMessage('account.unsentCount', { count })}
      onPress={() => router.push('/unsent')}
    />
  );
}
