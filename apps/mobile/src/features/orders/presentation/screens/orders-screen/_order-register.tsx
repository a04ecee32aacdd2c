import type { Role } from '@railhead/contracts';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  Column,
  EmptyState,
  FilterChips,
  type ListSelection,
  PagedList,
  Screen,
  SearchField,
} from '@/core/components';
import { formatMessage, type MessageId } from '@/core/i18n/format-message';
import { useUser } from '@/core/session/use-user';
import { spacing } from '@/core/theme/theme';

import { OrderRow } from '../../components/order-row';
import { useOrders } from '../../order-queries';

const FILTERS = {
  all: {},
  unconfirmed: { status: 'unconfirmed' },
  running: { kind: 'running' },
  construction: { kind: 'construction' },
} as const;
type FilterName = keyof typeof FILTERS;

const FILTER_NAMES: readonly FilterName[] = [
  'all',
  'unconfirmed',
  'running',
  'construction',
];

function getEmptyMessageId(role: Role | null, isFiltered: boolean): MessageId {
  if (isFiltered) return 'orders.empty.filtered';
  return role === 'unit' || role === 'driver'
    ? `orders.empty.${role}`
    : 'orders.empty.dispatcher';
}

export function OrderRegister({
  selectedId,
  openItem,
}: ListSelection): ReactNode {
  const { role } = useUser();
  const isDispatcher = role === 'dispatcher';
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const search = searchText.trim() || undefined;
  const query = useOrders({ ...FILTERS[filterName], search });
  const emptyMessageId = getEmptyMessageId(
    role,
    search !== undefined || filterName !== 'all'
  );

  return (
    <Screen
      layout="list"
      title={formatMessage('tab.orders')}
      footer={
        isDispatcher && (
          <AppButton
            icon={Plus}
            label={formatMessage('orders.new')}
            onPress={() => router.push('/order/new')}
          />
        )
      }
    >
      <Column gap="sm" style={styles.filters}>
        <SearchField
          placeholder={formatMessage('orders.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
        {isDispatcher && (
          <FilterChips
            label={formatMessage('orders.filter.label')}
            options={FILTER_NAMES.map((value) => ({
              value,
              label: formatMessage(`orders.filter.${value}`),
            }))}
            value={filterName}
            onChange={setFilterName}
          />
        )}
      </Column>
      <PagedList
        query={query}
        renderItem={(order) => (
          <OrderRow
            order={order}
            isSelected={order.id === selectedId}
            onPress={() => openItem(order.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={FileText}
            title={formatMessage('orders.empty')}
            message={formatMessage(emptyMessageId)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
