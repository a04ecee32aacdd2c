import type { Train } from '@railhead/contracts';
import TrainTrack from 'lucide-react-native/icons/train-track';
import { type ReactNode, useState } from 'react';

import { AppButton, Column, ListRow } from '@/core/components';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { CallDriverRow } from '../../components/call-driver-row';
import { useTrainRepository } from '../../train-repository-context';
import { SettingsDialog } from './_settings-dialog';

function TakeOffLineButton({ train }: { readonly train: Train }): ReactNode {
  const repository = useTrainRepository();
  const requestConfirmation = useConfirmation();
  const isOnLine = useLiveLine(({ positions }) => train.id in positions);
  const removal = useApiMutation({
    sendWrite: (trainId: string, idempotencyKey) =>
      repository.takeOffLine(trainId, idempotencyKey),
  });
  if (!isOnLine) return null;

  const confirmRemoval = (): void =>
    requestConfirmation({
      title: formatMessage('train.takeOffLineTitle', { code: train.code }),
      message: formatMessage('train.takeOffLineMessage'),
      confirmLabel: formatMessage('train.takeOffLineConfirm'),
      isDestructive: true,
      onConfirm: () => removal.mutate(train.id),
    });
  return (
    <AppButton
      variant="dangerTint"
      label={formatMessage('train.takeOffLine')}
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}

export function DispatcherActions({
  train,
}: {
  readonly train: Train;
}): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const { track, lengthM, wagonSide, driverUserId } = train;
  const wagons =
    lengthM > 0
      ? formatMessage('train.wagons', { lengthM, side: wagonSide })
      : formatMessage('train.noWagons');
  return (
    <Column gap="xs">
      <ListRow
        icon={TrainTrack}
        title={formatMessage('train.settings')}
        subtitle={joinDetails(formatMessage(`track.phrase.${track}`), wagons)}
        onPress={() => setIsEditing(true)}
      />
      {driverUserId !== null && <CallDriverRow userId={driverUserId} />}
      <TakeOffLineButton train={train} />
      {isEditing && (
        <SettingsDialog train={train} onDismiss={() => setIsEditing(false)} />
      )}
    </Column>
  );
}
