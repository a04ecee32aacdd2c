import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import type { PagedQuery } from '@/core/queries/use-api-query';

import { useDayConflicts } from '../conflict-queries';

function formatConflictCount({
  data,
  isError,
  hasNextPage,
}: PagedQuery<unknown>): string {
  if (isError) return formatMessage('conflict.unknown');
  if (!data) return formatMessage('conflict.checking');
  return formatMessage(hasNextPage ? 'conflict.countAbove' : 'conflict.count', {
    count: data.length,
  });
}

/** Opens the list of a day's conflicts. */
export function ConflictCountRow({
  date,
}: {
  readonly date: string;
}): ReactNode {
  const query = useDayConflicts(date);
  const isClear = query.isSuccess && query.data.length === 0;
  return (
    <ListRow
      icon={isClear ? CircleCheck : TriangleAlert}
      tone={isClear ? 'primary' : 'warning'}
      title={formatConflictCount(query)}
      subtitle={formatMessage('conflict.hint')}
      onPress={() => router.push(`/conflicts?date=${date}`)}
    />
  );
}
