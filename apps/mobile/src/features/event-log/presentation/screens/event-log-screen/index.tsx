import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';

import {
  AppButton,
  Column,
  DateStepper,
  EmptyState,
  PagedList,
  Screen,
} from '@/core/components';
import { SelectInput } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useCsvExport } from '@/core/printing/use-csv-export';
import { usePagedQuery } from '@/core/queries/use-api-query';
import { useLineDate } from '@/core/time/use-line-time';

import { useEventLogRepository } from '../../event-log-repository-context';
import { EventRow } from './_event-row';

export function EventLogScreen(): ReactNode {
  const trains = useLiveLine((liveLine) => liveLine.trains);
  const repository = useEventLogRepository();
  const [date, setDate] = useState(useLineDate());
  const [trainId, setTrainId] = useState<string>();
  const filter = { date, trainId };

  const query = usePagedQuery({
    queryKey: ['event-log', filter],
    loadPage: (cursor) => repository.listEntries(filter, cursor),
  });
  const { exportCsv, isExporting } = useCsvExport(`event-log-${date}.csv`, () =>
    repository.exportCsv(filter)
  );
  const trainOptions = [
    { value: undefined, label: formatMessage('eventLog.allTrains') },
    ...trains.map(({ id, code }) => ({ value: id, label: code })),
  ];

  return (
    <Screen
      layout="list"
      title={formatMessage('eventLog.title')}
      footer={
        <AppButton
          icon={Download}
          label={formatMessage('eventLog.export')}
          isLoading={isExporting}
          onPress={exportCsv}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <Column gap="sm">
            <DateStepper date={date} onChange={setDate} />
            <SelectInput
              label={formatMessage('eventLog.train')}
              options={trainOptions}
              value={trainId}
              onChange={setTrainId}
            />
          </Column>
        }
        renderItem={(entry) => <EventRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={formatMessage('eventLog.empty')}
            message={formatMessage('eventLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
