import { usePreventRemove } from 'expo-router';
import { use, useEffect, useState } from 'react';

import { useDiscardConfirmation } from '../feedback/use-feedback';
import { PaneChangesContext } from '../navigation/pane-changes';

/**
 * Asks before the user leaves a screen or a detail pane with unsaved changes.
 * Returns a function that releases the guard; call it after saving, before navigating.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation();
  const reportPaneChanges = use(PaneChangesContext);
  const [isReleased, setIsReleased] = useState(false);
  const isGuarding = hasUnsavedChanges && !isReleased;

  useEffect(() => {
    reportPaneChanges(isGuarding);
    return () => reportPaneChanges(false);
  }, [reportPaneChanges, isGuarding]);

  const disablePrevention = usePreventRemove(isGuarding, ({ repeat }) =>
    confirmDiscard(() => {
      setIsReleased(true);
      repeat();
    })
  );

  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
