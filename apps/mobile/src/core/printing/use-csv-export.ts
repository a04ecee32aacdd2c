import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../dependencies/app-dependencies';
import { AppError, type AppResult } from '../errors/app-error';
import { useSnackbar } from '../feedback/use-feedback';
import { formatMessage } from '../i18n/format-message';
import { unwrapResult } from '../queries/query-client';

interface CsvExport {
  readonly exportCsv: () => void;
  readonly isExporting: boolean;
}

/** Downloads a CSV text and hands it to the system as `fileName`. Reports a failure. */
export function useCsvExport(
  fileName: string,
  loadCsv: () => AppResult<string>
): CsvExport {
  const { documentExporter } = useDependencies();
  const showMessage = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      documentExporter.saveCsv({
        name: fileName,
        text: await unwrapResult(loadCsv()),
      }),
    onError: (error) =>
      showMessage(
        error instanceof AppError
          ? error.message
          : formatMessage('printing.failed')
      ),
  });
  return { exportCsv: mutate, isExporting: isPending };
}
