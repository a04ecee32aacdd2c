import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { AppError } from '../errors/app-error';
import { formatMessage } from '../i18n/format-message';
import { sizes, spacing, type Tone } from '../theme/theme';
import { AppButton } from './app-button';
import { AppText } from './app-text';
import { IconBadge } from './icon-badge';

const ILLUSTRATION_SIZE_PX = 72;

interface EmptyStateProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: string;
  /** What the user can do next. */
  readonly message?: string;
  readonly tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={ILLUSTRATION_SIZE_PX} />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="neutral" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

interface ErrorStateProps extends PropsWithChildren {
  readonly error: AppError;
  readonly onRetry: () => void;
}

export function ErrorState({
  error,
  onRetry,
  children,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={formatMessage('error.title')}
      message={error.message}
    >
      <AppButton
        variant="secondary"
        label={formatMessage('common.retry')}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        aria-label={formatMessage('common.loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { textAlign: 'center', maxWidth: sizes.sidePanelWidth },
});
