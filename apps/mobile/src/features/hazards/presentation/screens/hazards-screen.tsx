import { router } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  Column,
  EmptyState,
  type ListSelection,
  PagedList,
  RoundButton,
  Screen,
  SegmentedControl,
  SplitView,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { spacing } from '@/core/theme/theme';

import { HazardRow, QueuedHazardRows } from '../components/hazard-row';
import { useHazardList } from '../stores/use-hazard-list';
import { useQueuedReports } from '../stores/use-queued-reports';
import { HazardDetailScreen } from './hazard-detail-screen';

const STATUS_FILTERS = ['unresolved', 'closed'] as const;

function HazardList({ selectedId, openItem }: ListSelection): ReactNode {
  const [status, setStatus] =
    useState<(typeof STATUS_FILTERS)[number]>('unresolved');
  const query = useHazardList({ status });
  const queuedItems = useQueuedReports(query.data);
  const showsQueuedItems = status === 'unresolved' && queuedItems.length > 0;
  const options = STATUS_FILTERS.map((value) => ({
    value,
    label: formatMessage(`hazard.list.${value}`),
  }));

  return (
    <Screen
      layout="list"
      title={formatMessage('tab.hazards')}
      headerActions={
        <RoundButton
          icon={Siren}
          label={formatMessage('hazard.list.alarmHistory')}
          onPress={() => router.push('/alarms')}
        />
      }
      footer={
        <AppButton
          icon={RadioTower}
          label={formatMessage('hazard.list.radioReport')}
          onPress={() => router.push('/hazard/new')}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <Column style={styles.header}>
            <SegmentedControl
              label={formatMessage('hazard.list.filter')}
              options={options}
              value={status}
              onChange={setStatus}
            />
            {showsQueuedItems && <QueuedHazardRows items={queuedItems} />}
          </Column>
        }
        renderItem={(hazard) => (
          <HazardRow
            hazard={hazard}
            isSelected={hazard.id === selectedId}
            onPress={() => openItem(hazard.id)}
          />
        )}
        emptyState={
          !showsQueuedItems && (
            <EmptyState
              icon={ShieldCheck}
              title={formatMessage('hazard.list.empty')}
              message={formatMessage(`hazard.list.empty.${status}`)}
            />
          )
        }
      />
    </Screen>
  );
}

export function HazardsScreen(): ReactNode {
  return (
    <SplitView
      renderList={(selection) => <HazardList {...selection} />}
      renderDetail={(id) => <HazardDetailScreen hazardId={id} />}
      getDetailHref={(id) => `/hazard/${id}`}
      emptyDetail={
        <EmptyState
          icon={TriangleAlert}
          title={formatMessage('hazard.list.noSelection')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
