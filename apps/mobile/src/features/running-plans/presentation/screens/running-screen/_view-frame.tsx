import type { PropsWithChildren, ReactNode } from 'react';

import { ActionBar, Column } from '@/core/components';

/** One view of the screen, with its own actions at the bottom. */
export function ViewFrame({
  actions,
  children,
}: PropsWithChildren<{ readonly actions: ReactNode }>): ReactNode {
  return (
    <Column fill>
      <Column fill>{children}</Column>
      <ActionBar>{actions}</ActionBar>
    </Column>
  );
}
