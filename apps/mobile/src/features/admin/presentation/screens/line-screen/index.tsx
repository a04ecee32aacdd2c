import type { LineSummary } from '@railhead/contracts';
import {
  formatChainageRange,
  getLineRange,
  LINE_TABLES,
} from '@railhead/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import {
  Column,
  ListRow,
  Notice,
  RoundButton,
  Screen,
  ScreenLoader,
  Section,
} from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { LinePreview } from '@/features/diagram/presentation/components/line-preview';

import { countTableRows } from '../../../domain/count-table-rows';
import { useLineSummary } from '../../admin-queries';
import { CoverageNotice } from '../../components/coverage-notice';
import { TABLE_ICONS } from '../../components/table-icons';
import { SetupChecklist } from './_setup-checklist';

function TableLinks({ line }: { readonly line: LineSummary }): ReactNode {
  return (
    <Section title={formatMessage('admin.line.tables')}>
      <Column>
        {LINE_TABLES.map((table) => {
          const count = countTableRows(line, table);
          return (
            <ListRow
              key={table}
              icon={TABLE_ICONS[table]}
              tone={count > 0 ? 'primary' : 'neutral'}
              title={formatMessage(`admin.${table}`)}
              subtitle={formatMessage(`admin.${table}.count`, { count })}
              onPress={() => router.push(`/admin/line/${line.id}/${table}`)}
            />
          );
        })}
      </Column>
    </Section>
  );
}

export function LineScreen({ id }: { readonly id: string }): ReactNode {
  const { queryClient } = useUserDependencies();
  const query = useLineSummary(id);
  return (
    <ScreenLoader title={formatMessage('admin.line')} query={query}>
      {(line) => (
        <Screen
          title={line.name}
          subtitle={joinDetails(
            formatChainageRange(getLineRange(line)),
            line.timeZone
          )}
          headerActions={
            <RoundButton
              icon={Pencil}
              label={formatMessage('admin.line.edit')}
              onPress={() => router.push(`/admin/line/${id}/edit`)}
            />
          }
          onRefresh={() => queryClient.invalidateQueries()}
        >
          <LinePreview key={line.version} line={line} />
          <CoverageNotice line={line} alignmentRange={line.alignmentRange} />
          {line.active ? (
            <SetupChecklist line={line} />
          ) : (
            <Notice
              tone="neutral"
              message={formatMessage('admin.line.deactivated')}
            />
          )}
          <TableLinks line={line} />
        </Screen>
      )}
    </ScreenLoader>
  );
}
