import type { Train } from '@railhead/contracts';
import Phone from 'lucide-react-native/icons/phone';
import TrainTrack from 'lucide-react-native/icons/train-track';
import { type ReactNode, useState } from 'react';

import { AppButton, Column, ListRow } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useLiveLine } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { useApiQuery } from '@/core/queries/use-api-query';

import { useTrainRepository } from '../../train-repository-context';
import { SettingsDialog } from './_settings-dialog';

function CallDriverRow({ userId }: { readonly userId: string }): ReactNode {
  const { system } = useDependencies();
  const repository = useTrainRepository();
  const contactQuery = useApiQuery({
    queryKey: ['driver-contact', userId],
    loadData: () => repository.getDriverContact(userId),
  });
  const phone = contactQuery.data?.contactPhone;
  if (!phone) return null;
  return (
    <ListRow
      icon={Phone}
      tone="primary"
      title={formatMessage('train.callDriver')}
      subtitle={phone}
      onPress={() => system.dialPhoneNumber(phone)}
    />
  );
}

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
