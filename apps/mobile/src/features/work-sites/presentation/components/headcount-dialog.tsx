import {
  checkInSchema,
  type HeadcountReport,
  lineClearSchema,
  type WorkSite,
} from '@railhead/contracts';
import { isWorkSiteActive } from '@railhead/domain';
import type { ReactNode } from 'react';

import { AppButton, AppDialog, AppText, Notice } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { NetworkError } from '@/core/errors/app-error';
import { useSnackbar } from '@/core/feedback/use-feedback';
import {
  NumberField,
  showFormError,
  TextField,
  useAppForm,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { formatTime } from '@/core/i18n/format-time';
import { useLine } from '@/core/live-line/use-live-line';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { useTimedValue } from '@/core/time/use-now-ms';

import { useWorkSiteRepository } from '../work-site-repository-context';

export type ReportKind = 'checkIn' | 'recount' | 'lineClear';

interface HeadcountDialogProps {
  readonly workSite: WorkSite;
  readonly kind: ReportKind;
  readonly onDismiss: () => void;
}

function EarlyCheckInNotice({
  workSite,
}: Pick<HeadcountDialogProps, 'workSite'>): ReactNode {
  const { timeZone } = useLine();
  const isActive = useTimedValue((nowMs) => isWorkSiteActive(workSite, nowMs));
  if (isActive) return null;

  const time = formatTime(workSite.startAt, timeZone, 'dateTime');
  return (
    <Notice
      tone="warning"
      message={formatMessage('workSite.checkIn.early', { time })}
    />
  );
}

export function HeadcountDialog({
  workSite,
  kind,
  onDismiss,
}: HeadcountDialogProps): ReactNode {
  const repository = useWorkSiteRepository();
  const { haptics, user } = useUserDependencies();
  const showMessage = useSnackbar();
  const isRadioEntry = user.role === 'dispatcher';
  const isLineClear = kind === 'lineClear';

  const schema = isLineClear ? lineClearSchema : checkInSchema;
  const form = useAppForm<HeadcountReport, HeadcountReport>(
    isRadioEntry ? schema.required() : schema,
    {
      // A prefilled line-clear count could be confirmed without counting.
      headcount: isLineClear ? NaN : workSite.headcount,
      reason: isRadioEntry ? '' : undefined,
    }
  );
  const mutation = useApiMutation({
    sendWrite: (report: HeadcountReport, idempotencyKey) =>
      repository.sendReport(
        {
          ...report,
          workSiteId: workSite.id,
          action: isLineClear ? 'line-clear' : 'check-in',
        },
        idempotencyKey
      ),
    onSuccess: () => {
      haptics.playPattern('confirm');
      showMessage(formatMessage(`workSite.${kind}.done`));
      onDismiss();
    },
    onError: (error) => showFormError(form, error),
  });
  const errorMessage =
    mutation.error instanceof NetworkError && !isRadioEntry
      ? formatMessage('workSite.offline')
      : form.formState.errors.root?.message;

  return (
    <AppDialog
      title={formatMessage(`workSite.${kind}`)}
      hasUnsavedInput={form.formState.isDirty}
      onDismiss={onDismiss}
      action={
        <AppButton
          label={formatMessage(`workSite.${kind}.confirm`)}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit((report) => mutation.mutate(report))}
        />
      }
    >
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <EarlyCheckInNotice workSite={workSite} />
      <AppText tone="neutral">
        {formatMessage(`workSite.${kind}.message`)}
      </AppText>
      <NumberField
        keyboardType="number-pad"
        control={form.control}
        name="headcount"
        label={formatMessage(`workSite.${kind}.count`)}
        hint={
          isLineClear && workSite.checkedInAt === null
            ? formatMessage('workSite.lineClear.noCheckIn')
            : undefined
        }
      />
      {isRadioEntry && (
        <TextField
          control={form.control}
          name="reason"
          label={formatMessage('plan.reason')}
          hint={formatMessage('workSite.radioReason')}
        />
      )}
    </AppDialog>
  );
}
