import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { formatMessage } from '../i18n/format-message';
import { radii, sizes, spacing } from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';
import { AppButton, ButtonRow } from './app-button';
import { AppModal } from './app-modal';
import { AppText } from './app-text';
import { FormScrollView } from './form-scroll-view';
import { Column } from './layout';

interface AppDialogProps extends PropsWithChildren {
  readonly title: string;
  /** The confirming button, shown beside Cancel. */
  readonly action?: ReactNode;
  /** Replaces "Cancel" where that word would be ambiguous. */
  readonly dismissLabel?: string;
  /** Makes a tap outside the dialog close only the keyboard. */
  readonly hasUnsavedInput?: boolean;
  readonly onDismiss: () => void;
}

/** A dialog that is open for as long as it is mounted. */
export function AppDialog({
  title,
  action,
  dismissLabel = formatMessage('common.cancel'),
  hasUnsavedInput = false,
  onDismiss,
  children,
}: AppDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <AppModal onDismiss={onDismiss} style={styles.backdrop}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => (hasUnsavedInput ? Keyboard.dismiss() : onDismiss())}
        style={StyleSheet.absoluteFill}
      />
      <Column role="dialog" aria-label={title} gap="lg" style={styles.card}>
        <FormScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </FormScrollView>
        <ButtonRow>
          <AppButton
            variant="secondary"
            label={dismissLabel}
            onPress={onDismiss}
          />
          {action}
        </ButtonRow>
      </Column>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { justifyContent: 'center', backgroundColor: colors.backdrop },
  card: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '90%',
    padding: spacing.xl,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg },
}));
