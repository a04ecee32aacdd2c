import type { DispatchOrder, OrderReceipt } from '@railhead/contracts';
import { getLocalDate, RECEIPT_STATUSES } from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TrainFront from 'lucide-react-native/icons/train-front';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  AppText,
  Column,
  IconBadge,
  Row,
  StatusPill,
  StatusTimeline,
  type TimelineStep,
} from '@/core/components';
import { formatMessage, type MessageId } from '@/core/i18n/format-message';
import { formatDuration } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';
import { useNowMs } from '@/core/time/use-now-ms';
import { CallDriverRow } from '@/features/diagram/presentation/components/call-driver-row';

import { useOrderSummary } from '../../use-order-summary';

function OverduePill({ issuedAt }: { readonly issuedAt: string }): ReactNode {
  const duration = formatDuration(useNowMs() - Date.parse(issuedAt));
  return (
    <StatusPill
      tone="danger"
      label={formatMessage('receipt.unconfirmedFor', { duration })}
    />
  );
}

interface ReceiptProgressProps {
  readonly order: DispatchOrder;
  readonly receipt: OrderReceipt;
}

function ReceiptProgress({ order, receipt }: ReceiptProgressProps): ReactNode {
  const { timeZone } = useLine();
  const { label, tone } = useOrderSummary({ ...order, receipts: [receipt] });
  const { deliveredAt, confirmedAt, confirmerName } = receipt;
  const isDispatcher = useUser().role === 'dispatcher';
  const driverUserId = useLiveLine(
    ({ trains }) =>
      trains.find(({ id }) => id === receipt.trainId)?.driverUserId
  );
  const isOverdue = tone === 'danger';

  const createCompletedStep = (
    labelId: MessageId,
    instant: string
  ): TimelineStep => {
    const isIssueDate =
      getLocalDate(instant, timeZone) ===
      getLocalDate(order.issuedAt, timeZone);
    const time = formatTime(
      instant,
      timeZone,
      isIssueDate ? 'timeWithSeconds' : 'dateTime'
    );
    return {
      label: formatMessage(labelId),
      icon: Check,
      tone: 'primary',
      time,
    };
  };
  const createPendingStep = (labelId: MessageId): TimelineStep => ({
    label: formatMessage(labelId),
    icon: Clock,
    tone,
  });

  const steps = [
    createCompletedStep('receipt.sent', order.issuedAt),
    deliveredAt
      ? createCompletedStep('receipt.delivered', deliveredAt)
      : createPendingStep('receipt.notDelivered'),
    confirmedAt
      ? {
          ...createCompletedStep('receipt.confirmed', confirmedAt),
          detail: confirmerName ?? undefined,
        }
      : createPendingStep('receipt.notConfirmed'),
  ];

  return (
    <Column gap="md">
      <Row gap="md">
        <IconBadge icon={TrainFront} tone={tone} />
        <Row fill wrap style={styles.heading}>
          <AppText variant="strong" role="heading">
            {receipt.trainCode}
          </AppText>
          {isOverdue ? (
            <OverduePill issuedAt={order.issuedAt} />
          ) : (
            <StatusPill label={label} tone={tone} />
          )}
        </Row>
      </Row>
      <StatusTimeline steps={steps} />
      {isOverdue && isDispatcher && driverUserId ? (
        <CallDriverRow userId={driverUserId} />
      ) : null}
    </Column>
  );
}

/** The progress of each train, least advanced first. */
export function ReceiptList({
  order,
}: {
  readonly order: DispatchOrder;
}): ReactNode {
  const receipts = sortBy(order.receipts, [
    ({ status }) => RECEIPT_STATUSES.indexOf(status),
  ]);
  return receipts.map((receipt, index) => (
    <Fragment key={receipt.trainId}>
      {index > 0 && <Divider />}
      <ReceiptProgress order={order} receipt={receipt} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
