import {
  formatChainage,
  formatChainageRange,
  measureOffsetM,
  type TableRow,
} from '@railhead/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ListRow } from '@/core/components';
import { usePullToRefresh } from '@/core/components/use-pull-to-refresh';
import { formatMessage } from '@/core/i18n/format-message';
import {
  formatDistance,
  formatGradient,
  joinDetails,
} from '@/core/i18n/format-quantity';
import { spacing } from '@/core/theme/theme';

/** About 0.1 m. */
const DEGREE_DECIMAL_COUNT = 6;

interface TableRowListProps {
  readonly rows: readonly TableRow[];
  readonly header?: ReactElement;
  readonly onOpenRow?: (row: TableRow) => void;
  readonly onRefresh?: () => Promise<unknown>;
}

export function describeRow(row: TableRow): {
  title: string;
  subtitle: string;
} {
  if ('lat' in row) {
    const subtitle = [row.lat, row.lon]
      .map((degrees) => degrees.toFixed(DEGREE_DECIMAL_COUNT))
      .join(', ');
    return { title: formatChainage(row.km), subtitle };
  }
  if ('km' in row) return { title: row.name, subtitle: formatChainage(row.km) };

  const subtitle = joinDetails(
    formatChainageRange(row),
    formatDistance(measureOffsetM(row.fromKm, row.toKm))
  );
  if ('permille' in row)
    return { title: formatGradient(row.permille), subtitle };
  return { title: row.name ?? formatMessage('admin.tunnels.row'), subtitle };
}

export function TableRowList({
  rows,
  header,
  onOpenRow,
  onRefresh,
}: TableRowListProps): ReactNode {
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <FlashList
      {...(onRefresh && pullToRefresh)}
      data={rows}
      renderItem={({ item, index }) => (
        <>
          {index > 0 && <Divider />}
          <ListRow
            {...describeRow(item)}
            onPress={onOpenRow && (() => onOpenRow(item))}
          />
        </>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
