import type { TrainSummary } from '@railhead/contracts';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  Card,
  DateStepper,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useDateParam } from '@/core/navigation/use-date-param';
import { useCsvExport } from '@/core/printing/use-csv-export';
import { usePagedQuery } from '@/core/queries/use-api-query';
import { spacing } from '@/core/theme/theme';

import { useComplianceRepository } from '../compliance-queries';
import { StopResultRow } from '../components/stop-result-row';

interface TrainSectionProps {
  readonly summary: TrainSummary;
  readonly date: string;
}

function TrainSection({ summary, date }: TrainSectionProps): ReactNode {
  const { deviations, pendingCount } = summary;
  const punctualTone = summary.onTimeCount > 0 ? 'primary' : 'neutral';
  return (
    <>
      <ListRow
        icon={TrainFront}
        title={summary.trainCode}
        subtitle={joinDetails(
          formatMessage('trip.count', { count: summary.tripCount }),
          formatMessage('compliance.onTimeCount', {
            count: summary.onTimeCount,
          }),
          pendingCount > 0 &&
            formatMessage('compliance.pendingCount', { count: pendingCount })
        )}
        status={
          <StatusPill
            tone={deviations.length > 0 ? 'warning' : punctualTone}
            label={formatMessage('compliance.deviationCount', {
              count: deviations.length,
            })}
          />
        }
        onPress={() =>
          router.push(`/compliance?trainId=${summary.trainId}&date=${date}`)
        }
      />
      {deviations.length > 0 && (
        <Card style={styles.deviations}>
          {deviations.map((deviation, index) => (
            <StopResultRow key={index} result={deviation} />
          ))}
        </Card>
      )}
    </>
  );
}

export function DaySummaryScreen(): ReactNode {
  const repository = useComplianceRepository();
  const [date, setDate] = useDateParam();
  const query = usePagedQuery({
    queryKey: ['compliance-summary', date],
    loadPage: () =>
      repository.getDaySummary(date).map((page) => ({
        ...page,
        items: page.items.map((item) => ({ ...item, id: item.trainId })),
      })),
    refreshOn: ['running-plan:changed'],
  });
  const { exportCsv, isExporting } = useCsvExport(
    `deviations-${date}.csv`,
    () => repository.exportDeviations(date)
  );

  return (
    <Screen
      layout="list"
      title={formatMessage('compliance.summary')}
      footer={
        <AppButton
          icon={Download}
          label={formatMessage('compliance.exportCsv')}
          isLoading={isExporting}
          onPress={exportCsv}
        />
      }
    >
      <PagedList
        query={query}
        header={<DateStepper date={date} onChange={setDate} />}
        renderItem={(summary) => <TrainSection summary={summary} date={date} />}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={formatMessage('running.emptyTitle')}
            message={formatMessage('compliance.summaryEmpty')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deviations: { gap: 0, paddingVertical: 0, marginBottom: spacing.md },
});
