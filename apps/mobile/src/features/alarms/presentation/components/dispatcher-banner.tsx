import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, Column, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { spacing } from '@/core/theme/theme';

import type { AlertRecord } from '../../domain/alarm-repository';
import type { Alert } from '../../domain/alert';
import { useAlarmRepository, useAlerts } from '../use-alerts';
import { useDoubleTapGuard } from '../use-double-tap-guard';
import { AcknowledgeButton } from './acknowledge-button';
import { AlertRow } from './alert-row';

const MAX_HEIGHT_RATIO = 0.4;
const MAX_EXPANDED_COUNT = 50;

function AlertList({
  alerts,
}: {
  readonly alerts: readonly Alert[];
}): ReactNode {
  const repository = useAlarmRepository();
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const acknowledgement = useApiMutation({
    sendWrite: (record: AlertRecord) => repository.acknowledgeRecord(record),
  });
  const acknowledgeRecord = useDoubleTapGuard<AlertRecord>(
    acknowledgement.mutate
  );

  const openPath = (path = '/alarms'): void => {
    setIsExpanded(false);
    router.navigate(path);
  };

  const renderAction = ({ record, tone }: Alert): ReactNode =>
    record && (
      <AcknowledgeButton
        tone={tone}
        isDisabled={acknowledgement.isPending}
        onPress={() => acknowledgeRecord(record)}
      />
    );

  return (
    <Column gap="xs" style={styles.overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
        contentContainerStyle={styles.list}
      >
        {alerts.slice(0, isExpanded ? MAX_EXPANDED_COUNT : 1).map((alert) => (
          <AlertRow
            key={alert.id}
            alert={alert}
            action={renderAction(alert)}
            onPress={() => openPath(alert.path)}
          />
        ))}
      </ScrollView>
      {alerts.length > 1 && (
        <Row wrap gap="xs">
          <Chip
            label={formatMessage(
              isExpanded ? 'alert.showFewer' : 'alert.showMore',
              { count: alerts.length - 1 }
            )}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <Chip
            label={formatMessage('alarmHistory.title')}
            onPress={openPath}
          />
        </Row>
      )}
    </Column>
  );
}

/** The dispatcher's most urgent alert, above every screen; the others expand below it. */
export function DispatcherBanner(): ReactNode {
  const alerts = useAlerts();
  return alerts.length > 0 && <AlertList alerts={alerts} />;
}

const styles = StyleSheet.create({
  overlay: { padding: spacing.sm },
  list: { gap: spacing.xs },
});
