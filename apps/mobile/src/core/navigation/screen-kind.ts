import { createContext } from 'react';

/** How a screen is shown: above the tabs, as a tab, or as the detail pane beside a list. */
export const ScreenKindContext = createContext<'pushed' | 'tab' | 'pane'>(
  'pushed'
);
