import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';

import type { PrintableDocument } from '@/core/adapters/files';
import { AppButton, AppDialog } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';

interface PrintButtonProps {
  /** Called with the server's time at the moment of printing. */
  readonly createDocument: (nowMs: number) => PrintableDocument;
}

/** Offers the system print dialog or a PDF file. */
export function PrintButton({ createDocument }: PrintButtonProps): ReactNode {
  const { documentExporter, lineSynchronizer } = useUserDependencies();
  const showMessage = useSnackbar();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: exportDocument, isPending } = useMutation({
    mutationFn: (method: 'printDocument' | 'savePdf') =>
      documentExporter[method](
        createDocument(lineSynchronizer.getServerNowMs())
      ),
    onMutate: () => setIsDialogOpen(false),
    onError: () => showMessage(formatMessage('printing.failed')),
  });

  return (
    <>
      <AppButton
        icon={Printer}
        label={formatMessage('printing.export')}
        isLoading={isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog
          title={formatMessage('printing.export')}
          onDismiss={() => setIsDialogOpen(false)}
        >
          <AppButton
            icon={Printer}
            label={formatMessage('printing.print')}
            onPress={() => exportDocument('printDocument')}
          />
          <AppButton
            variant="secondary"
            icon={FileDown}
            label={formatMessage('printing.savePdf')}
            onPress={() => exportDocument('savePdf')}
          />
        </AppDialog>
      )}
    </>
  );
}
