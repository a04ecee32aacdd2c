import {
  type ImportPreview,
  type ImportQuery,
  MAX_IMPORT_SIZE_BYTES,
  MAX_IMPORT_SIZE_MB,
  type TablePath,
} from '@railhead/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { LocalFile } from '@/core/adapters/files';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { navigateBack } from '@/core/navigation/navigate-back';
import { unwrapResult } from '@/core/queries/query-client';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { countTableRows } from '../../../domain/count-table-rows';
import type { ImportUpload } from '../../../domain/line-repository';
import { useAdminRepositories } from '../../admin-repositories';

interface PreviewedFile {
  readonly upload: ImportUpload;
  readonly preview: ImportPreview;
}

type ImportState =
  | { readonly status: 'idle' }
  | {
      readonly status: 'checking' | 'applying';
      readonly uploadedFraction: number;
    }
  | ({ readonly status: 'previewed' } & PreviewedFile);

interface FileImport {
  readonly state: ImportState;
  readonly errorMessage: string | undefined;
  readonly pickFile: () => Promise<void>;
  readonly previewFile: (file: LocalFile, options: ImportQuery) => void;
  readonly applyUpload: (upload: ImportUpload) => void;
}

/** The steps of one import: pick a file, preview it, then apply it. */
export function useFileImport(path: TablePath): FileImport {
  const { lines } = useAdminRepositories();
  const { filePicker } = useDependencies();
  const showMessage = useSnackbar();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  const showError = ({ message }: Error): void => setErrorMessage(message);
  const preview = useMutation({
    mutationFn: (upload: ImportUpload) =>
      unwrapResult(lines.previewImport(upload)),
    onError: showError,
  });
  const apply = useApiMutation({
    sendWrite: (upload: ImportUpload) => lines.applyImport(upload),
    onSuccess: (line) => {
      const count = countTableRows(line, path.table);
      const rows = formatMessage(`admin.${path.table}.count`, { count });
      showMessage(formatMessage('admin.import.done', { rows }));
    },
    onError: showError,
  });

  function previewFile(file: LocalFile, options: ImportQuery): void {
    setErrorMessage(undefined);
    preview.mutate({ path, file, options, onProgress: setUploadedFraction });
  }

  function applyUpload(upload: ImportUpload): void {
    setErrorMessage(undefined);
    // A callback passed here is skipped if the user has already left the screen.
    apply.mutate(upload, { onSuccess: navigateBack });
  }

  async function pickFile(): Promise<void> {
    const file = await filePicker.pickFile().catch(() => {
      setErrorMessage(formatMessage('admin.fileUnreadable'));
    });
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_IMPORT_SIZE_BYTES) {
      const sizeMb = MAX_IMPORT_SIZE_MB;
      setErrorMessage(
        formatMessage('admin.import.tooLarge', { name: file.name, sizeMb })
      );
    } else {
      previewFile(file, {});
    }
  }

  function getState(): ImportState {
    if (apply.isPending) return { status: 'applying', uploadedFraction };
    if (preview.isPending) return { status: 'checking', uploadedFraction };
    if (!preview.isSuccess) return { status: 'idle' };
    return {
      status: 'previewed',
      upload: preview.variables,
      preview: preview.data,
    };
  }

  return {
    state: getState(),
    errorMessage,
    pickFile,
    previewFile,
    applyUpload,
  };
}
