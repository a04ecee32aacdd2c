import { router, useFocusEffect } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useCallback } from 'react';

import {
  AppButton,
  EmptyState,
  ListRow,
  type ListSelection,
  PagedList,
  Screen,
  SplitView,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import type { PagedQuery } from '@/core/queries/use-api-query';

interface ListedRecord {
  readonly id: string;
  readonly active: boolean;
}

export interface RecordDescription {
  readonly title: string;
  readonly subtitle?: string;
  /** What the record still needs from the administrator. */
  readonly warning?: string | false;
}

interface RecordListScreenProps<Item> {
  readonly kind: 'line' | 'user' | 'unit' | 'train';
  readonly icon: LucideIcon;
  readonly query: PagedQuery<Item>;
  readonly filters?: ReactElement;
  readonly describeRecord: (record: Item) => RecordDescription;
  readonly renderDetail: (id: string) => ReactNode;
}

function RecordRow({
  record: { id, active },
  description: { warning, ...texts },
  icon,
  selection,
}: {
  readonly record: ListedRecord;
  readonly description: RecordDescription;
  readonly icon: LucideIcon;
  readonly selection: ListSelection;
}): ReactNode {
  const status = active ? warning : formatMessage('admin.deactivated');
  const activeTone = warning ? 'warning' : 'primary';
  const tone = active ? activeTone : 'neutral';
  return (
    <ListRow
      {...texts}
      icon={icon}
      tone={tone}
      status={status ? <StatusPill label={status} tone={tone} /> : null}
      isSelected={id === selection.selectedId}
      onPress={() => selection.openItem(id)}
    />
  );
}

/** The tab of one kind of record: its list, its detail and the button that adds one. */
export function RecordListScreen<Item extends ListedRecord>({
  kind,
  icon,
  query,
  filters,
  describeRecord,
  renderDetail,
}: RecordListScreenProps<Item>): ReactNode {
  // An administrator belongs to no line, so no event announces a change.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const renderList = (selection: ListSelection): ReactNode => (
    <Screen
      layout="list"
      title={formatMessage(`tab.${kind}s`)}
      footer={
        <AppButton
          icon={Plus}
          label={formatMessage(`admin.${kind}.new`)}
          onPress={() => router.push(`/admin/${kind}/new`)}
        />
      }
    >
      <PagedList
        query={query}
        header={filters}
        renderItem={(record) => (
          <RecordRow
            record={record}
            description={describeRecord(record)}
            icon={icon}
            selection={selection}
          />
        )}
        emptyState={
          <EmptyState
            icon={icon}
            title={formatMessage(`admin.${kind}.empty`)}
            message={formatMessage(`admin.${kind}.emptyHint`)}
          />
        }
      />
    </Screen>
  );

  return (
    <SplitView
      renderList={renderList}
      renderDetail={renderDetail}
      getDetailHref={(id) => `/admin/${kind}/${id}`}
      emptyDetail={
        <EmptyState icon={icon} title={formatMessage(`admin.${kind}.select`)} />
      }
    />
  );
}
