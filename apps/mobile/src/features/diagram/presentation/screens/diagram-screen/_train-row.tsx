import type { Line, Train } from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import { ListRow, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLine } from '@/core/live-line/use-live-line';

import {
  describeLastKnown,
  describeMotion,
  describeStatus,
} from '../../describe-train';
import {
  type TrackedTrain,
  useRejectionReason,
  useTrackedTrain,
} from '../../use-tracked-train';

function describeRow(tracked: TrackedTrain | null, line: Line): string {
  if (!tracked) return formatMessage('train.noPosition');
  const status = describeStatus(tracked, line);
  return tracked.status.kind === 'live'
    ? joinDetails(describeMotion(tracked.position), status)
    : joinDetails(status, describeLastKnown(tracked.position, line));
}

export function TrainRow({
  train,
  onPress,
}: {
  readonly train: Train;
  readonly onPress: () => void;
}): ReactNode {
  const line = useLine();
  const tracked = useTrackedTrain(train.id);
  const rejectionReason = useRejectionReason(train.id);
  return (
    <ListRow
      icon={TrainFront}
      tone={tracked?.status.kind === 'live' ? 'live' : 'neutral'}
      title={joinDetails(
        train.code,
        tracked && formatChainage(tracked.position.km)
      )}
      subtitle={describeRow(tracked, line)}
      status={
        rejectionReason && (
          <StatusPill
            tone="warning"
            label={formatMessage(`train.rejection.${rejectionReason}`)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
