import { MAX_IMPORT_SIZE_MB, type TablePath } from '@railhead/contracts';
import { MAX_TABLE_ROW_COUNT } from '@railhead/domain';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import {
  AppButton,
  AppText,
  Card,
  Column,
  Row,
  Section,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { useTableExport } from '../../components/use-table-export';

/** Shows `csvText` as a table whose first line is the header. */
function ExampleTable({ csvText }: { readonly csvText: string }): ReactNode {
  return (
    <Card>
      {csvText.split('\n').map((line, rowIndex) => (
        <Row key={line} accessible>
          {line.split(',').map((cell) => (
            <Column key={cell} fill>
              <AppText variant={rowIndex === 0 ? 'label' : 'detail'}>
                {cell}
              </AppText>
            </Column>
          ))}
        </Row>
      ))}
    </Card>
  );
}

export function ImportGuide({ path }: { readonly path: TablePath }): ReactNode {
  const { exportCsv, isExporting } = useTableExport(path);
  return (
    <>
      <AppText>{formatMessage(`admin.${path.table}.fileGuide`)}</AppText>
      <Section title={formatMessage('admin.import.example')}>
        <ExampleTable csvText={formatMessage(`admin.${path.table}.example`)} />
        <AppText variant="detail" tone="neutral">
          {formatMessage('admin.import.limits', {
            sizeMb: MAX_IMPORT_SIZE_MB,
            rowCount: MAX_TABLE_ROW_COUNT,
          })}
        </AppText>
      </Section>
      <AppButton
        variant="text"
        icon={Download}
        label={formatMessage('admin.import.template')}
        isLoading={isExporting}
        onPress={exportCsv}
      />
    </>
  );
}
