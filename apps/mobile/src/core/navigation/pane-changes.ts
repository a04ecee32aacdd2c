import { noop } from 'es-toolkit/function';
import { createContext } from 'react';

/** Tells the enclosing `SplitView` whether its detail pane has unsaved changes. */
export const PaneChangesContext =
  createContext<(hasUnsavedChanges: boolean) => void>(noop);
