import type { Conflict } from '@railhead/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import {
  AppText,
  DateStepper,
  EmptyState,
  PagedList,
  Screen,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useDateParam } from '@/core/navigation/use-date-param';

import { ConflictRow } from '../components/conflict-row';
import { ResolutionButton } from '../components/resolution-button';
import { useDayConflicts } from '../conflict-queries';

function ConflictRemedies({
  conflict,
}: {
  readonly conflict: Conflict;
}): ReactNode {
  if (conflict.kind === 'train_zone') {
    return (
      <AppText variant="detail" tone="neutral">
        {formatMessage('conflict.zoneAdvice')}
      </AppText>
    );
  }
  return (
    <>
      <ResolutionButton
        runningPlanId={conflict.runningPlanId}
        trainCode={conflict.trainCode}
      />
      {conflict.kind === 'train_train' && (
        <ResolutionButton
          runningPlanId={conflict.otherRunningPlanId}
          trainCode={conflict.otherTrainCode}
        />
      )}
    </>
  );
}

export function ConflictsScreen(): ReactNode {
  const [date, setDate] = useDateParam();
  const query = useDayConflicts(date);
  return (
    <Screen layout="list" title={formatMessage('conflict.title')}>
      <PagedList
        query={query}
        header={<DateStepper date={date} onChange={setDate} />}
        renderItem={(conflict) => (
          <ConflictRow conflict={conflict}>
            <ConflictRemedies conflict={conflict} />
          </ConflictRow>
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            tone="primary"
            title={formatMessage('conflict.count', { count: 0 })}
            message={formatMessage('conflict.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
