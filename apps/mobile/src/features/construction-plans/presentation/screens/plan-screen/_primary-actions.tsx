import { type PlanDetail } from '@railhead/contracts';
import { canEditPlan, hasPlanEnded } from '@railhead/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { AppButton } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useUser } from '@/core/session/use-user';
import { useTimedValue } from '@/core/time/use-now-ms';

import { ApproveDialog } from './_approve-dialog';
import { ReasonDialog } from './_reason-dialog';

interface ActionsProps {
  readonly plan: PlanDetail;
}

function ReviewActions({ plan }: ActionsProps): ReactNode {
  const [dialog, setDialog] = useState<'approve' | 'reject' | null>(null);
  const hasEnded = useTimedValue((nowMs) => hasPlanEnded(plan, nowMs));
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      <AppButton
        variant="dangerTint"
        label={formatMessage('plan.reject')}
        onPress={() => setDialog('reject')}
      />
      <AppButton
        label={formatMessage('plan.approve')}
        isDisabled={hasEnded}
        onPress={() => setDialog('approve')}
      />
      {dialog === 'approve' && (
        <ApproveDialog plan={plan} onDismiss={closeDialog} />
      )}
      {dialog === 'reject' && (
        <ReasonDialog
          planId={plan.id}
          action="reject"
          message={formatMessage('plan.reject.message')}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

export function PrimaryActions({ plan }: ActionsProps): ReactNode {
  const { role } = useUser();
  if (role === 'dispatcher' && plan.status === 'submitted')
    return <ReviewActions plan={plan} />;
  if (role === 'unit' && canEditPlan(plan.status)) {
    return (
      <AppButton
        icon={Pencil}
        label={formatMessage('common.edit')}
        onPress={() => router.push(`/plan/edit?planId=${plan.id}`)}
      />
    );
  }
  if (plan.orderId === null) return null;
  return (
    <AppButton
      icon={FileText}
      label={formatMessage('plan.viewOrder')}
      onPress={() => router.push(`/order/${plan.orderId}/document`)}
    />
  );
}
