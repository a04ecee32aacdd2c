import type { Alarm } from '@railhead/contracts';
import { type AlarmKind, MS_PER_MINUTE } from '@railhead/domain';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Mountain from 'lucide-react-native/icons/mountain';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText, ListRow, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatDuration, joinDetails } from '@/core/i18n/format-quantity';
import { useTimeFormatter } from '@/core/time/use-line-time';

import { getAlarmPath } from '../../alerts/dispatcher-alert-source';

const ICONS: Record<AlarmKind, LucideIcon> = {
  zone_entry: TriangleAlert,
  work_site_entry: HardHat,
  work_site_overrun: ClockAlert,
  train_proximity: TrainFront,
  tunnel_overdue: Mountain,
};

export function AlarmRow({ alarm }: { readonly alarm: Alarm }): ReactNode {
  const formatLineTime = useTimeFormatter();
  const { kind, occurredAt, acknowledgedAt } = alarm;
  const delayMs = Date.parse(alarm.raisedAt) - Date.parse(occurredAt);
  return (
    <ListRow
      icon={ICONS[kind]}
      tone={acknowledgedAt ? 'neutral' : 'danger'}
      title={formatMessage(`alarm.kind.${kind}`)}
      status={
        !acknowledgedAt && (
          <StatusPill
            tone="danger"
            label={formatMessage('alarmHistory.unacknowledged')}
          />
        )
      }
      onPress={() => router.navigate(getAlarmPath(alarm))}
    >
      <AppText variant="detail">{alarm.summary}</AppText>
      <AppText variant="detail" tone="neutral">
        {joinDetails(
          formatLineTime(occurredAt, 'date'),
          formatLineTime(occurredAt, 'timeWithSeconds'),
          delayMs > MS_PER_MINUTE &&
            formatMessage('alarmHistory.reportedLate', {
              duration: formatDuration(delayMs),
            })
        )}
      </AppText>
      {acknowledgedAt ? (
        <AppText variant="detail" tone="primary">
          {formatMessage('alarmHistory.acknowledged', {
            name: alarm.acknowledgedByName ?? '',
            time: formatLineTime(acknowledgedAt, 'dateTime'),
          })}
        </AppText>
      ) : null}
    </ListRow>
  );
}
