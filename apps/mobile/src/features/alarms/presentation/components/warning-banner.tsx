import { partition } from 'es-toolkit/array';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { iconSizes, radii, spacing } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

import type { Alert } from '../../domain/alert';
import { useAlerts, useAlertStore } from '../use-alerts';
import { useDoubleTapGuard } from '../use-double-tap-guard';
import { AcknowledgeButton } from './acknowledge-button';
import { AlertText } from './alert-text';

function needsAcknowledgement(alert: Alert): boolean {
  return alert.repeatIntervalMs !== undefined;
}

function PrimaryAlert({
  alert,
  children,
}: PropsWithChildren<{ readonly alert: Alert }>): ReactNode {
  const { tone, title, detail, value } = alert;
  const { solid, onSolid } = useAppTheme().tones[tone];
  const { isWide, isLandscape } = useBreakpoint();
  const Icon = alert.level === 'notice' ? Info : TriangleAlert;
  const detailText = (
    <AlertText tone={tone} numberOfLines={3}>
      {detail}
    </AlertText>
  );
  return (
    <Column
      gap="sm"
      style={[
        styles.primary,
        isWide && styles.widePrimary,
        { backgroundColor: solid },
      ]}
    >
      <Row gap={isWide ? 'lg' : 'md'}>
        <Icon size={isWide ? iconSizes.xl : iconSizes.lg} color={onSolid} />
        <Column fill>
          <AlertText
            role="alert"
            tone={tone}
            variant={isWide ? 'headline' : 'title'}
            // Scaled, the title and the value would break words in portrait.
            allowFontScaling={isLandscape}
          >
            {title}
          </AlertText>
          {isLandscape && detailText}
        </Column>
        {value ? (
          <AlertText
            tone={tone}
            variant={isWide ? 'display' : 'headline'}
            allowFontScaling={isLandscape}
            style={styles.value}
          >
            {value}
          </AlertText>
        ) : null}
        {isLandscape && children}
      </Row>
      {!isLandscape && detailText}
      {!isLandscape && children}
    </Column>
  );
}

function NextAlert({
  alerts,
}: {
  readonly alerts: readonly Alert[];
}): ReactNode {
  const { tones } = useAppTheme();
  const [alert, ...laterAlerts] = alerts;
  if (!alert) return null;
  const count = laterAlerts.length;
  return (
    <Row style={[styles.next, { backgroundColor: tones[alert.tone].solid }]}>
      <AlertText tone={alert.tone} variant="strong" numberOfLines={1}>
        {alert.title}
      </AlertText>
      <AlertText tone={alert.tone} variant="strong" style={styles.value}>
        {joinDetails(
          alert.value,
          count > 0 && formatMessage('alert.showMore', { count })
        )}
      </AlertText>
    </Row>
  );
}

/** The warnings of a driver or a crew, above every screen and readable at arm's length. */
export function WarningBanner(): ReactNode {
  const { acknowledgeAlert } = useAlertStore().getState();
  const [alert, ...otherAlerts] = useAlerts();
  const acknowledgeAlerts = useDoubleTapGuard((alerts: readonly Alert[]) => {
    for (const { id } of alerts) acknowledgeAlert(id);
  });
  if (!alert) return null;

  // A tap acknowledges only the two visible alerts, so the others take turns in the second row.
  const laterAlerts = partition(otherAlerts, needsAcknowledgement).flat();
  const pendingAlerts = [alert, ...laterAlerts.slice(0, 1)].filter(
    needsAcknowledgement
  );
  return (
    <Column gap="xs" style={styles.banner}>
      <PrimaryAlert alert={alert}>
        {pendingAlerts.length > 0 && (
          <AcknowledgeButton
            tone={alert.tone}
            onPress={() => acknowledgeAlerts(pendingAlerts)}
          />
        )}
      </PrimaryAlert>
      <NextAlert alerts={laterAlerts} />
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  primary: { padding: spacing.md, borderRadius: radii.lg },
  widePrimary: { paddingHorizontal: spacing.xl },
  next: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
