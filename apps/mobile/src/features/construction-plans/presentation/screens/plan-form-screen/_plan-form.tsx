import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, Column, Notice, Row, Screen } from '@/core/components';
import { useSnackbar } from '@/core/feedback/use-feedback';
import {
  ChainageField,
  NumberField,
  showFormError,
  TextField,
  TrackField,
  useDiscardGuard,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useConnection } from '@/core/live-line/use-live-line';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useOutbox } from '@/core/outbox/use-outbox';

import type { PlanInput } from '../../../domain/plan-input';
import { enqueuePlan, type PlanWrite } from '../../../domain/unsent-plans';
import { ScheduleFields } from './_schedule-fields';
import { usePlanForm, useWeeklyPlans } from './_use-plan-form';

interface PlanFormProps extends PlanWrite {
  /** Why the dispatcher or the server refused the previous version. */
  readonly rejectReason?: string | null;
}

export function PlanForm({
  planId,
  isNew,
  input,
  rejectReason,
}: PlanFormProps): ReactNode {
  const outbox = useOutbox();
  const connection = useConnection();
  const showMessage = useSnackbar();
  const weeklyPlans = useWeeklyPlans();
  const form = usePlanForm(input, weeklyPlans);
  const { control } = form;
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  const savePlan = (status: PlanInput['status']): Promise<unknown> =>
    form.handleSubmit(async (values) => {
      const result = await enqueuePlan(outbox, {
        planId,
        isNew,
        input: { ...values, status },
      });
      if (result.isErr()) return showFormError(form, result.error);
      if (connection !== 'live') showMessage(formatMessage('planForm.queued'));
      releaseGuard();
      if (isNew) router.dismissTo('/plans');
      else navigateBack();
    })();

  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  return (
    <Screen
      title={formatMessage(isNew ? 'plans.new' : 'planForm.editTitle')}
      errorMessage={
        hasErrors
          ? (errors.root?.message ?? formatMessage('planForm.invalid'))
          : undefined
      }
      footer={
        <>
          <AppButton
            variant="secondary"
            label={formatMessage('planForm.saveDraft')}
            isDisabled={isSubmitting}
            onPress={() => savePlan('draft')}
          />
          <AppButton
            icon={Send}
            label={formatMessage('planForm.submit')}
            isDisabled={isSubmitting}
            onPress={() => savePlan('submitted')}
          />
        </>
      }
    >
      {rejectReason ? (
        <Notice
          tone="danger"
          message={formatMessage('plan.rejectReason', { reason: rejectReason })}
        />
      ) : null}
      <ScheduleFields form={form} weeklyPlans={weeklyPlans} />
      <Row style={styles.chainages}>
        <Column fill>
          <ChainageField
            control={control}
            name="fromKm"
            label={formatMessage('plan.fromKm')}
          />
        </Column>
        <Column fill>
          <ChainageField
            control={control}
            name="toKm"
            label={formatMessage('plan.toKm')}
          />
        </Column>
      </Row>
      <TrackField control={control} name="track" />
      <TextField
        multiline
        control={control}
        name="content"
        label={formatMessage('plan.content')}
      />
      <NumberField
        keyboardType="number-pad"
        control={control}
        name="headcount"
        label={formatMessage('plan.headcount')}
      />
      <TextField
        control={control}
        name="machinery"
        label={formatMessage('plan.machinery')}
      />
      <TextField
        autoCorrect={false}
        control={control}
        name="contact"
        label={formatMessage('plan.contact')}
        hint={formatMessage('planForm.contactHint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ chainages: { alignItems: 'flex-start' } });
