import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppButton, Column, EmptyState } from '../components';
import { formatMessage } from '../i18n/format-message';
import { useAppTheme } from '../theme/use-app-theme';

export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={formatMessage('error.screenTitle')}
        message={formatMessage('error.screenMessage')}
      >
        <AppButton label={formatMessage('common.retry')} onPress={retry} />
      </EmptyState>
    </Column>
  );
}
