import type { PlanDetail } from '@railhead/contracts';
import { addLocalDays, canCancelPlan, getLocalDate } from '@railhead/domain';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';

import { AppButton, ButtonRow } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';

import { DAYS_PER_WEEK } from '../../../domain/plan-periods';
import { ReasonDialog } from './_reason-dialog';

interface ActionsProps {
  readonly plan: PlanDetail;
}

function UnitActions({ plan }: ActionsProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const startDate = getLocalDate(plan.startAt, useLine().timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isWeekly = plan.type === 'weekly';
  const copyLabel = formatMessage(isWeekly ? 'plan.copyWeekly' : 'plan.copy');

  const openCopy = (date: string): void => {
    setIsPickerOpen(false);
    router.push(`/plan/new?sourcePlanId=${plan.id}&copyDate=${date}`);
  };

  return (
    <>
      {isWeekly && plan.status !== 'cancelled' && (
        <AppButton
          variant="secondary"
          icon={Plus}
          label={formatMessage('plan.addDaily')}
          onPress={() => router.push(`/plan/new?sourcePlanId=${plan.id}`)}
        />
      )}
      <AppButton
        variant="secondary"
        icon={Copy}
        label={copyLabel}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={copyLabel}
          value={addLocalDays(startDate, isWeekly ? DAYS_PER_WEEK : 1)}
          onConfirm={openCopy}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function DispatcherActions({ plan }: ActionsProps): ReactNode {
  return (
    <>
      {plan.type === 'daily' && plan.orderId !== null && (
        <AppButton
          variant="secondary"
          icon={HardHat}
          label={formatMessage('workSite.title')}
          onPress={() => router.push(`/work-site/${plan.id}`)}
        />
      )}
      {plan.status === 'approved' && (
        <AppButton
          variant="secondary"
          icon={Send}
          label={formatMessage('plan.sendOrder')}
          onPress={() => router.push(`/order/new?planId=${plan.id}`)}
        />
      )}
    </>
  );
}

function CancelAction({ plan }: ActionsProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AppButton
        variant="dangerTint"
        label={formatMessage('plan.cancel')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ReasonDialog
          planId={plan.id}
          action="cancel"
          message={formatMessage(
            plan.status === 'approved'
              ? 'plan.cancel.approvedMessage'
              : 'plan.cancel.message'
          )}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function SecondaryActions({ plan }: ActionsProps): ReactNode {
  const { role } = useUser();
  // A dispatcher refuses a plan that is not yet approved with "Reject".
  const hasCancelAction =
    role === 'unit'
      ? canCancelPlan(plan.status, role)
      : plan.status === 'approved';
  return (
    <ButtonRow>
      {role === 'unit' ? (
        <UnitActions plan={plan} />
      ) : (
        <DispatcherActions plan={plan} />
      )}
      {hasCancelAction && <CancelAction plan={plan} />}
    </ButtonRow>
  );
}
