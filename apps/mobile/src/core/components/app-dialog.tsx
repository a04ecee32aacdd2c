import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { formatMessage } from '../i18n/format-message';
import { radii, sizes, spacing } from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';
import { AppButton, ButtonRow } from './app-button';
import { AppText } from './app-text';
import { Column } from './layout';

interface AppDialogProps extends PropsWithChildren {
  readonly title: string;
  /** The confirming button, shown beside Cancel. */
  readonly action?: ReactNode;
  /** Replaces "Cancel" where that word would be ambiguous. */
  readonly dismissLabel?: string;
  /** Ignores a tap outside the dialog, which is often meant to close the keyboard. */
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
    <Portal>
      <Modal
        visible
        dismissable={!hasUnsavedInput}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={formatMessage('common.close')}
        contentContainerStyle={styles.card}
      >
        <Column role="dialog" aria-label={title} gap="lg" style={styles.body}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <ButtonRow>
            <AppButton
              variant="secondary"
              label={dismissLabel}
              onPress={onDismiss}
            />
            {action}
          </ButtonRow>
        </Column>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '90%',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  body: { flexShrink: 1, padding: spacing.xl },
  content: { gap: spacing.lg },
}));
