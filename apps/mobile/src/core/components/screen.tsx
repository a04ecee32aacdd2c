import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatMessage } from '../i18n/format-message';
import { useConnection } from '../live-line/use-live-line';
import { navigateBack } from '../navigation/navigate-back';
import { ScreenKindContext } from '../navigation/screen-kind';
import { sizes, spacing } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AccountButton } from './account-button';
import { ActionBar } from './action-bar';
import { FormScrollView } from './form-scroll-view';
import { Column } from './layout';
import { Notice } from './notice';
import { ScreenHeader } from './screen-header';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  /** Round buttons beside the title. */
  readonly headerActions?: ReactNode;
  /** Buttons fixed at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  /** The failure of the footer's action, shown directly above it. */
  readonly errorMessage?: string;
  /**
   * `scroll` pads and scrolls the children. `list` is for a `PagedList`, and
   * `full` for a chart or table that uses the whole width.
   */
  readonly layout?: 'scroll' | 'list' | 'full';
  readonly onRefresh?: () => Promise<unknown>;
}

/** The frame of a signed-in screen: header, offline notice, content and bottom actions. */
export function Screen({
  title,
  subtitle,
  headerActions,
  footer,
  errorMessage,
  layout = 'scroll',
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const kind = use(ScreenKindContext);
  const isOffline = useConnection() === 'offline';
  const pullToRefresh = usePullToRefresh(onRefresh);
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'pushed' ? insets.bottom : 0,
  };

  return (
    <Column fill style={frameStyle}>
      <Column fill style={layout !== 'full' && styles.readableWidth}>
        <View style={styles.bar}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={kind === 'pushed' ? navigateBack : undefined}
          >
            {headerActions}
            {kind === 'tab' && <AccountButton />}
          </ScreenHeader>
          {isOffline && kind !== 'pane' && (
            <Notice
              tone="warning"
              icon={WifiOff}
              message={formatMessage('connection.offlineNotice')}
            />
          )}
        </View>
        {layout === 'scroll' ? (
          <FormScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
          >
            {children}
          </FormScrollView>
        ) : (
          <Column fill>{children}</Column>
        )}
        {footer || errorMessage ? (
          <ActionBar errorMessage={errorMessage}>{footer}</ActionBar>
        ) : null}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  readableWidth: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
  },
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
});
