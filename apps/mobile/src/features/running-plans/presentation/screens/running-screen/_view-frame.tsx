import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow, Column } from '@/core/components';
import { sizes, spacing } from '@/core/theme/theme';

/** One view of the screen, with its own actions at the bottom. */
export function ViewFrame({
  actions,
  children,
}: PropsWithChildren<{ readonly actions: ReactNode }>): ReactNode {
  return (
    <Column fill>
      <Column fill>{children}</Column>
      <Column style={styles.actions}>
        <ButtonRow>{actions}</ButtonRow>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
