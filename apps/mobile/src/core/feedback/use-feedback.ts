import { useDependencies } from '../dependencies/app-dependencies';
import { formatMessage } from '../i18n/format-message';
import type { ConfirmationStore } from './confirmation-store';
import type { SnackbarStore } from './snackbar-store';

export function useSnackbar(): SnackbarStore['showMessage'] {
  return useDependencies().snackbarStore.getState().showMessage;
}

export function useConfirmation(): ConfirmationStore['requestConfirmation'] {
  return useDependencies().confirmationStore.getState().requestConfirmation;
}

/** Asks whether to discard unsaved input, and calls `onConfirm` if so. */
export function useDiscardConfirmation(): (onConfirm: () => void) => void {
  const requestConfirmation = useConfirmation();
  return (onConfirm) =>
    requestConfirmation({
      title: formatMessage('form.discardTitle'),
      message: formatMessage('form.discardMessage'),
      confirmLabel: formatMessage('form.discard'),
      isDestructive: true,
      onConfirm,
    });
}
