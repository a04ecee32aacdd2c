import type { TablePath } from '@railhead/contracts';
import { getRowKey } from '@railhead/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import {
  AppButton,
  EmptyState,
  QueryView,
  RoundButton,
  Screen,
} from '@/core/components';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import type { TableContent } from '../../domain/line-repository';
import { useTableContent } from '../admin-queries';
import { useAdminRepositories } from '../admin-repositories';
import { AlignmentPlan } from '../components/alignment-plan';
import { TABLE_ICONS } from '../components/table-icons';
import { TableRowList } from '../components/table-row-list';
import { useTableExport } from '../components/use-table-export';

interface TableScreenProps {
  readonly path: TablePath;
}

function TableActions({
  path,
  rowCount,
}: TableScreenProps & { readonly rowCount: number }): ReactNode {
  const { lines } = useAdminRepositories();
  const requestConfirmation = useConfirmation();
  const { exportCsv, isExporting } = useTableExport(path);
  const clearTable = useApiMutation({
    sendWrite: (_input: void, key) => lines.deleteRows(path, key),
  });

  const confirmClearing = (): void =>
    requestConfirmation({
      title: formatMessage('admin.delete.title', {
        name: formatMessage(`admin.${path.table}.count`, { count: rowCount }),
      }),
      message: formatMessage(
        path.table === 'alignment'
          ? 'admin.alignment.deletion'
          : 'admin.table.deletion'
      ),
      confirmLabel: formatMessage('admin.delete'),
      isDestructive: true,
      onConfirm: () => clearTable.mutate(),
    });

  return (
    <>
      <RoundButton
        icon={Download}
        label={formatMessage('admin.table.export')}
        isDisabled={isExporting}
        onPress={exportCsv}
      />
      {rowCount > 0 && (
        <RoundButton
          icon={Trash}
          label={formatMessage('admin.table.clear')}
          isDisabled={clearTable.isPending}
          onPress={confirmClearing}
        />
      )}
    </>
  );
}

export function TableScreen({ path }: TableScreenProps): ReactNode {
  const { id, table } = path;
  const query = useTableContent(path);
  const href = `/admin/line/${id}/${table}`;

  const renderRows = ({ rows }: TableContent): ReactNode =>
    rows.length === 0 ? (
      <EmptyState
        icon={TABLE_ICONS[table]}
        title={formatMessage(`admin.${table}.empty`)}
        message={formatMessage('admin.table.emptyHint')}
      />
    ) : (
      <TableRowList
        rows={rows}
        header={
          table === 'alignment' ? <AlignmentPlan rows={rows} /> : undefined
        }
        onOpenRow={(row) => router.push(`${href}/row?rowKey=${getRowKey(row)}`)}
        onRefresh={query.refetch}
      />
    );

  return (
    <Screen
      layout="list"
      title={formatMessage(`admin.${table}`)}
      subtitle={query.data?.line.name}
      headerActions={
        <TableActions path={path} rowCount={query.data?.rows.length ?? 0} />
      }
      footer={
        <>
          <AppButton
            variant="secondary"
            icon={Plus}
            label={formatMessage('admin.table.add')}
            onPress={() => router.push(`${href}/row`)}
          />
          <AppButton
            icon={FileUp}
            label={formatMessage('admin.table.import')}
            onPress={() => router.push(`${href}/import`)}
          />
        </>
      }
    >
      <QueryView query={query}>{renderRows}</QueryView>
    </Screen>
  );
}
