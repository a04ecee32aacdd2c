import { useDependencies } from '../dependencies/app-dependencies';
import type { ConfirmationStore } from './confirmation-store';
import type { SnackbarStore } from './snackbar-store';

export function useSnackbar(): SnackbarStore['showMessage'] {
  return useDependencies().snackbarStore.getState().showMessage;
}

export function useConfirmation(): ConfirmationStore['requestConfirmation'] {
  return useDependencies().confirmationStore.getState().requestConfirmation;
}
