import { ALARM_KINDS, type AlarmKind } from '@railhead/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useState } from 'react';

import {
  Column,
  EmptyState,
  FilterChips,
  PagedList,
  Screen,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { usePagedQuery } from '@/core/queries/use-api-query';
import { spacing } from '@/core/theme/theme';

import { useAlarmRepository } from '../../use-alerts';
import { AlarmRow } from './_alarm-row';

export function AlarmHistoryScreen(): ReactNode {
  const repository = useAlarmRepository();
  const [kind, setKind] = useState<AlarmKind>();
  const query = usePagedQuery({
    queryKey: ['alarms', kind],
    loadPage: (cursor) => repository.listAlarms({ kind, cursor }),
    refreshOn: ['alarm:changed'],
  });
  const options = [
    { value: undefined, label: formatMessage('alarmHistory.all') },
    ...ALARM_KINDS.map((value) => ({
      value,
      label: formatMessage(`alarm.kind.${value}`),
    })),
  ];

  return (
    <Screen layout="list" title={formatMessage('alarmHistory.title')}>
      <PagedList
        query={query}
        header={
          <Column style={{ paddingBottom: spacing.sm }}>
            <FilterChips
              label={formatMessage('alarmHistory.filter')}
              options={options}
              value={kind}
              onChange={setKind}
            />
          </Column>
        }
        renderItem={(alarm) => <AlarmRow alarm={alarm} />}
        emptyState={
          <EmptyState
            icon={BellOff}
            title={formatMessage('alarmHistory.empty')}
            message={formatMessage('alarmHistory.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
