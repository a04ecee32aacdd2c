import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Column, Notice, QueryView } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { useTripConflicts } from '../conflict-queries';
import { ConflictRow } from './conflict-row';
import { ResolutionButton, type TripReference } from './resolution-button';

/** The conflicts of one trip, and its resolution. */
export function TripConflicts(trip: TripReference): ReactNode {
  const query = useTripConflicts(trip.runningPlanId);
  return (
    <QueryView query={query}>
      {(conflicts) =>
        conflicts.length === 0 ? (
          <Notice
            tone="primary"
            icon={CircleCheck}
            message={formatMessage('conflict.count', { count: 0 })}
          />
        ) : (
          <Column>
            {conflicts.map((conflict, index) => (
              <ConflictRow
                key={index}
                conflict={conflict}
                currentRecordId={trip.runningPlanId}
              />
            ))}
            <ResolutionButton {...trip} />
          </Column>
        )
      }
    </QueryView>
  );
}
