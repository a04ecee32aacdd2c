import type { TablePath } from '@railhead/contracts';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import { AppButton, Notice, QueryView, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { useLineSummary } from '../../admin-queries';
import { ImportGuide } from './_import-guide';
import { ImportOptions } from './_import-options';
import { ImportProgress } from './_import-progress';
import { ImportResult } from './_import-result';
import { useFileImport } from './_use-file-import';

export function ImportScreen({
  path,
}: {
  readonly path: TablePath;
}): ReactNode {
  const { table } = path;
  const lineQuery = useLineSummary(path.id);
  const { state, errorMessage, pickFile, previewFile, applyUpload } =
    useFileImport(path);
  const isBusy = state.status === 'checking' || state.status === 'applying';
  const canApply =
    state.status === 'previewed' && state.preview.errorCount === 0;

  return (
    <Screen
      layout={state.status === 'previewed' ? 'list' : 'scroll'}
      title={formatMessage(`admin.${table}.import`)}
      subtitle={lineQuery.data?.name}
      errorMessage={errorMessage}
      footer={
        <>
          <AppButton
            variant={canApply ? 'secondary' : 'primary'}
            label={formatMessage('admin.import.chooseFile')}
            isDisabled={isBusy}
            onPress={pickFile}
          />
          {canApply && (
            <AppButton
              label={formatMessage('admin.import.apply')}
              onPress={() => applyUpload(state.upload)}
            />
          )}
        </>
      }
    >
      {state.status === 'idle' && <ImportGuide path={path} />}
      {isBusy && <ImportProgress {...state} />}
      {state.status === 'previewed' && (
        <QueryView query={lineQuery}>
          {(line) => (
            <ImportResult line={line} table={table} preview={state.preview}>
              <Notice
                tone="neutral"
                icon={FileSpreadsheet}
                message={state.upload.file.name}
              />
              <ImportOptions
                table={table}
                preview={state.preview}
                options={state.upload.options}
                onChange={(options) => previewFile(state.upload.file, options)}
              />
            </ImportResult>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
