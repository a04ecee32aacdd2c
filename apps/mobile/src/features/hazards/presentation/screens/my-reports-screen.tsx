import type { Hazard } from '@railhead/contracts';
import { differenceBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppButton, EmptyState, PagedList, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useUser } from '@/core/session/use-user';

import { HazardRow, QueuedHazardRows } from '../components/hazard-row';
import { useSentReports } from '../stores/sent-reports';
import { useHazardList } from '../stores/use-hazard-list';
import { useQueuedReports } from '../stores/use-queued-reports';

function NoReports(): ReactNode {
  return (
    <EmptyState
      icon={ClipboardList}
      title={formatMessage('hazard.list.empty')}
      message={formatMessage('hazard.myReports.empty')}
    >
      <AppButton
        variant="secondary"
        label={formatMessage('hazard.report.title')}
        onPress={() => router.navigate('/report')}
      />
    </EmptyState>
  );
}

function renderHazard(hazard: Hazard): ReactElement {
  return (
    <HazardRow
      hazard={hazard}
      onPress={() => router.push(`/hazard/${hazard.id}`)}
    />
  );
}

export function MyReportsScreen(): ReactNode {
  const query = useHazardList({ reporterId: useUser().id });
  const listedReports = query.data ?? [];
  const sentReports = differenceBy(
    useSentReports(),
    listedReports,
    ({ id }) => id
  );
  const queuedItems = useQueuedReports([...sentReports, ...listedReports]);

  const unlistedRows = (
    <>
      <QueuedHazardRows items={queuedItems} />
      {sentReports.map((hazard) => (
        <Fragment key={hazard.id}>
          {renderHazard(hazard)}
          <Divider />
        </Fragment>
      ))}
    </>
  );

  return (
    <Screen layout="list" title={formatMessage('tab.my-reports')}>
      <PagedList
        query={query}
        header={unlistedRows}
        errorState={
          <EmptyState
            icon={CloudOff}
            title={formatMessage('hazard.myReports.unavailable')}
            message={query.error?.message}
          >
            <AppButton
              variant="secondary"
              label={formatMessage('common.retry')}
              onPress={query.refetch}
            />
          </EmptyState>
        }
        renderItem={renderHazard}
        emptyState={
          queuedItems.length + sentReports.length === 0 && <NoReports />
        }
      />
    </Screen>
  );
}
