import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { AppButton } from '../components/app-button';
import { AppDialog } from '../components/app-dialog';
import { AppText } from '../components/app-text';
import { useDependencies } from '../dependencies/app-dependencies';
import { radii, sizes } from '../theme/theme';
import { useScreenReaderMessage } from './use-screen-reader-message';

const SNACKBAR_DURATION_MS = 5000;
/** Clears the tab bar and a screen's bottom action. */
const SNACKBAR_BOTTOM_OFFSET_PX = 140;

function ConfirmationDialog(): ReactNode {
  const { request, dismissRequest } = useStore(
    useDependencies().confirmationStore
  );
  if (!request) return null;

  const handleConfirm = (): void => {
    dismissRequest();
    request.onConfirm();
  };

  return (
    <AppDialog
      title={request.title}
      onDismiss={dismissRequest}
      action={
        <AppButton
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={handleConfirm}
        />
      }
    >
      <AppText>{request.message}</AppText>
    </AppDialog>
  );
}

/** Renders the pending confirmation and the snackbar. */
export function FeedbackHost(): ReactNode {
  const { message, dismissMessage } = useStore(useDependencies().snackbarStore);
  useScreenReaderMessage(message);
  return (
    <>
      <ConfirmationDialog />
      {message !== null && (
        <Portal>
          <Snackbar
            key={message}
            visible
            duration={SNACKBAR_DURATION_MS}
            onDismiss={dismissMessage}
            wrapperStyle={styles.snackbarWrapper}
            style={styles.snackbar}
          >
            {message}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radii.lg },
  snackbarWrapper: {
    bottom: SNACKBAR_BOTTOM_OFFSET_PX,
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
  },
});
