import type { Train } from '@railhead/contracts';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { AppButton, ButtonRow, Column } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useAndroidBack } from '@/core/navigation/use-android-back';
import { useUser } from '@/core/session/use-user';
import { TrainOpenOrders } from '@/features/orders/presentation/components/train-open-orders';

import { PanelHeader } from '../../components/panel-header';
import { DispatcherActions } from './_dispatcher-actions';
import { LiveValues } from './_live-values';

export function TrainDetail({
  train,
  onClose,
}: {
  readonly train: Train;
  readonly onClose: () => void;
}): ReactNode {
  const user = useUser();
  const isDispatcher = user.role === 'dispatcher';
  useAndroidBack(onClose, useIsFocused());
  return (
    <Column gap="md">
      <PanelHeader
        title={formatMessage('train.title', { code: train.code })}
        subtitle={train.driverName ?? formatMessage('train.noDriver')}
        onBack={onClose}
      />
      <LiveValues trainId={train.id} />
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={formatMessage('train.trackVsPlan')}
          onPress={() => router.push(`/compliance?trainId=${train.id}`)}
        />
        {isDispatcher && (
          <AppButton
            label={formatMessage('train.sendOrder')}
            onPress={() => router.push(`/order/new?trainIds=${train.id}`)}
          />
        )}
      </ButtonRow>
      {(isDispatcher || user.id === train.driverUserId) && (
        <TrainOpenOrders trainId={train.id} />
      )}
      {isDispatcher && <DispatcherActions train={train} />}
    </Column>
  );
}
