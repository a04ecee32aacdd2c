import type { RunningPlan } from '@railhead/contracts';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { Column, ListRow } from '@/core/components';
import { useConfirmation, useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useApiMutation } from '@/core/queries/use-api-mutation';

import { CopyDialog } from '../../components/copy-dialog';
import { useRunningPlanRepository } from '../../running-plan-queries';
import { ShiftDialog } from './_shift-dialog';

export function TripActions({
  plan,
}: {
  readonly plan: RunningPlan;
}): ReactNode {
  const repository = useRunningPlanRepository();
  const requestConfirmation = useConfirmation();
  const showMessage = useSnackbar();
  const [openDialog, setOpenDialog] = useState<'shift' | 'copy' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { mutate: deletePlan } = useApiMutation({
    sendWrite: (id: string, key) => repository.deletePlan(id, key),
    onSuccess: () => {
      showMessage(formatMessage('trip.deleted'));
      navigateBack();
    },
  });

  const confirmDeletion = (): void =>
    requestConfirmation({
      title: formatMessage('trip.deleteTitle'),
      message: formatMessage('trip.deleteMessage'),
      confirmLabel: formatMessage('common.delete'),
      isDestructive: true,
      onConfirm: () => deletePlan(plan.id),
    });

  return (
    <Column>
      <ListRow
        icon={Repeat}
        tone="primary"
        title={formatMessage('trip.addReturn')}
        onPress={() => router.push(`/trip/${plan.id}/return`)}
      />
      <ListRow
        icon={Clock}
        tone="primary"
        title={formatMessage('trip.shift')}
        onPress={() => setOpenDialog('shift')}
      />
      <ListRow
        icon={Copy}
        tone="primary"
        title={formatMessage('trip.copy')}
        onPress={() => setOpenDialog('copy')}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={formatMessage('trip.delete')}
        onPress={confirmDeletion}
      />
      {openDialog === 'shift' && (
        <ShiftDialog plan={plan} onDismiss={closeDialog} />
      )}
      {openDialog === 'copy' && (
        <CopyDialog
          plans={[plan]}
          sourceDate={plan.date}
          onDismiss={closeDialog}
        />
      )}
    </Column>
  );
}
