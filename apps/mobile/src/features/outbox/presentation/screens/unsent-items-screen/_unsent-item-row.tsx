import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  AppText,
  ButtonRow,
  Column,
  ListRow,
  Notice,
} from '@/core/components';
import type { AppError } from '@/core/errors/app-error';
import { useConfirmation, useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { dependsOnItem, type OutboxItem } from '@/core/outbox/outbox-item';
import { OutboxStatusPill } from '@/core/outbox/outbox-status-pill';
import { useOutbox, useOutboxItems } from '@/core/outbox/use-outbox';
import { spacing } from '@/core/theme/theme';
import { useTimeFormatter } from '@/core/time/use-line-time';

interface UnsentItemProps {
  readonly item: OutboxItem;
}

function ItemActions({ item }: UnsentItemProps): ReactNode {
  const outbox = useOutbox();
  const dependants = useOutboxItems().filter((other) =>
    dependsOnItem(other, item)
  );
  const requestConfirmation = useConfirmation();
  const showMessage = useSnackbar();
  const showError = (error: AppError): void => showMessage(error.message);
  const { id, title, editPath } = item;
  const isRejected = item.status === 'rejected';

  const confirmDiscard = (): void =>
    requestConfirmation({
      title: formatMessage('outbox.discard.title'),
      message: formatMessage('outbox.discard.message', {
        title,
        dependantCount: dependants.length,
      }),
      confirmLabel: formatMessage('outbox.discard.confirm'),
      isDestructive: true,
      onConfirm: () => outbox.discardItem(item).orTee(showError),
    });

  return (
    <ButtonRow>
      {isRejected && editPath !== undefined && (
        <AppButton
          label={formatMessage('common.edit')}
          onPress={() =>
            router.push({ pathname: editPath, params: { outboxItemId: id } })
          }
        />
      )}
      {isRejected && (
        <AppButton
          variant="secondary"
          label={formatMessage('common.retry')}
          onPress={() => outbox.retryItem(item).orTee(showError)}
        />
      )}
      <AppButton
        variant="dangerTint"
        label={formatMessage('outbox.discard')}
        onPress={confirmDiscard}
      />
    </ButtonRow>
  );
}

export function UnsentItemRow({ item }: UnsentItemProps): ReactNode {
  const formatLineTime = useTimeFormatter();
  const dependency = useOutboxItems().find((other) =>
    dependsOnItem(item, other)
  );
  const isRejected = item.status === 'rejected';

  return (
    <Column>
      <ListRow
        icon={isRejected ? CloudAlert : CloudUpload}
        tone={isRejected ? 'danger' : 'warning'}
        title={item.title}
        subtitle={formatLineTime(item.queuedAt, 'dateTime')}
        status={<OutboxStatusPill status={item.status} />}
      >
        {dependency && (
          <AppText variant="detail" tone="neutral">
            {formatMessage('outbox.waitsFor', { title: dependency.title })}
          </AppText>
        )}
      </ListRow>
      {item.errorMessage !== null && (
        <Column gap="sm" style={styles.problem}>
          <Notice
            tone={isRejected ? 'danger' : 'warning'}
            message={item.errorMessage}
          />
          <ItemActions item={item} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ problem: { paddingBottom: spacing.lg } });
