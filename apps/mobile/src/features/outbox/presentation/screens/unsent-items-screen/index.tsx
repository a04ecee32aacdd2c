import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Send from 'lucide-react-native/icons/send';
import { Fragment, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';

import {
  AppButton,
  Column,
  EmptyState,
  LoadingState,
  Notice,
  Screen,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useOutbox } from '@/core/outbox/use-outbox';

import { UnsentItemRow } from './_unsent-item-row';

export function UnsentItemsScreen(): ReactNode {
  const outbox = useOutbox();
  const { isLoaded, items, unreadableCount } = useStore(outbox.store);
  const isEmpty = isLoaded && items.length + unreadableCount === 0;
  const canSend = items.some((item) => item.status !== 'rejected');

  return (
    <Screen
      title={formatMessage('outbox.title')}
      subtitle={formatMessage('outbox.subtitle')}
      footer={
        canSend && (
          <AppButton
            icon={Send}
            label={formatMessage('outbox.sendNow')}
            onPress={() => outbox.sendNow()}
          />
        )
      }
    >
      {!isLoaded && <LoadingState />}
      {isEmpty && (
        <EmptyState
          icon={CloudCheck}
          tone="primary"
          title={formatMessage('outbox.empty.title')}
          message={formatMessage('outbox.empty.message')}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="danger"
          message={formatMessage('outbox.unreadable', {
            count: unreadableCount,
          })}
        />
      )}
      <Column>
        {items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <UnsentItemRow item={item} />
          </Fragment>
        ))}
      </Column>
    </Screen>
  );
}
