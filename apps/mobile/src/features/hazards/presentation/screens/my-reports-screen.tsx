import type { Hazard } from '@railhead/contracts';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { AppButton, EmptyState, PagedList, Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import { useUser } from '@/core/session/use-user';

import { REPORT_ITEM_KIND } from '../../domain/report-hazard';
import { HazardRow, QueuedHazardRow } from '../components/hazard-row';
import { useSentReports } from '../stores/sent-reports';
import { useHazardList } from '../stores/use-hazard-list';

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
  const line = useLine();
  const query = useHazardList({ reporterId: useUser().id });
  const listedIds = new Set(query.data?.map(({ id }) => id));
  const sentReports = useSentReports().filter(({ id }) => !listedIds.has(id));
  // A report whose response was lost is both on the server and in the outbox.
  const knownIds = new Set([...listedIds, ...sentReports.map(({ id }) => id)]);
  const queuedItems = useOutboxItems(REPORT_ITEM_KIND)
    .filter(({ recordId }) => !knownIds.has(recordId))
    .reverse();

  const unlistedRows = (
    <>
      {queuedItems.map((item) => (
        <Fragment key={item.id}>
          <QueuedHazardRow item={item} onPress={() => router.push('/unsent')} />
          <Divider />
        </Fragment>
      ))}
      {sentReports.map((hazard) => (
        <Fragment key={hazard.id}>
          {renderHazard(hazard)}
          <Divider />
        </Fragment>
      ))}
    </>
  );

  return (
    <Screen
      layout="list"
      title={formatMessage('tab.my-reports')}
      subtitle={line.name}
    >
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
