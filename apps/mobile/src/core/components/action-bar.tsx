import type { PropsWithChildren, ReactNode } from 'react';

import { sizes, spacing } from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';
import { ButtonRow } from './app-button';
import { Column } from './layout';
import { Notice } from './notice';

/** The buttons at the bottom of a screen, with the failure of their action above them. */
export function ActionBar({
  errorMessage,
  children,
}: PropsWithChildren<{ readonly errorMessage?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.bar}>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <ButtonRow>{children}</ButtonRow>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.surface,
  },
}));
