import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useConfirmation } from '../feedback/use-feedback';
import { formatMessage } from '../i18n/format-message';

/**
 * Asks before the user leaves a screen with unsaved changes. Returns a function
 * that releases the guard; call it after saving, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const requestConfirmation = useConfirmation();
  const [isReleased, setIsReleased] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isReleased,
    ({ repeat }) =>
      requestConfirmation({
        title: formatMessage('form.discardTitle'),
        message: formatMessage('form.discardMessage'),
        confirmLabel: formatMessage('form.discard'),
        isDestructive: true,
        onConfirm: () => {
          setIsReleased(true);
          repeat();
        },
      })
  );

  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
