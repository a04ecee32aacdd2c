import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';

import { AppButton, Notice, Screen } from '@/core/components';
import {
  ChainageField,
  showFormError,
  TextField,
  TrackField,
  useAppForm,
  useDiscardGuard,
} from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine } from '@/core/live-line/use-live-line';
import type { OutboxItem } from '@/core/outbox/outbox-item';
import { useOutboxItems } from '@/core/outbox/use-outbox';
import { useUser } from '@/core/session/use-user';

import {
  createReportFormSchema,
  type ReportFormValues,
} from '../../../domain/hazard-forms';
import {
  PHOTO_ITEM_KIND,
  readQueuedHazard,
} from '../../../domain/report-hazard';
import { GpsChainageField } from './_gps-chainage-field';
import { PhotosField } from './_photos-field';
import { RiskField } from './_risk-field';
import { useSendReport } from './_use-send-report';

/** The risk has no default, so that it is always a deliberate choice. */
const EMPTY_REPORT: DefaultValues<ReportFormValues> = {
  km: NaN,
  track: 'both',
  description: '',
  photos: [],
};

interface ReportFormProps {
  readonly rejectedItem?: OutboxItem;
  /** A tab retains its draft, so only a pushed screen needs to ask. */
  readonly confirmsDiscard?: boolean;
  readonly onQueued: () => void;
}

export function ReportForm({
  rejectedItem,
  confirmsDiscard = false,
  onQueued,
}: ReportFormProps): ReactNode {
  const line = useLine();
  const isRadioReport = useUser().role === 'dispatcher';
  const queuedPhotos = useOutboxItems(PHOTO_ITEM_KIND).filter(
    (item) => item.recordId === rejectedItem?.recordId
  );
  const sendReport = useSendReport(rejectedItem);
  const form = useAppForm(createReportFormSchema(line), {
    ...EMPTY_REPORT,
    ...(rejectedItem && readQueuedHazard(rejectedItem)),
  });
  const { control, formState } = form;
  const { km: isChainageChanged, ...otherChanges } = formState.dirtyFields;
  const isStarted = Object.values(otherChanges).some(Boolean);
  const releaseGuard = useDiscardGuard(
    confirmsDiscard && (isStarted || Boolean(isChainageChanged))
  );

  const submitReport = form.handleSubmit(async (values) => {
    const result = await sendReport(values);
    if (result.isErr()) return showFormError(form, result.error);
    releaseGuard();
    onQueued();
  });

  return (
    <Screen
      title={formatMessage(
        isRadioReport ? 'hazard.report.radioTitle' : 'hazard.report.title'
      )}
      errorMessage={formState.errors.root?.message}
      footer={
        <AppButton
          icon={Send}
          label={formatMessage('hazard.report.send')}
          isLoading={formState.isSubmitting}
          onPress={submitReport}
        />
      }
    >
      {rejectedItem?.errorMessage ? (
        <Notice tone="danger" message={rejectedItem.errorMessage} />
      ) : null}
      {isRadioReport ? (
        <ChainageField
          control={control}
          name="km"
          label={formatMessage('hazard.report.chainage')}
        />
      ) : (
        <GpsChainageField form={form} isReportStarted={isStarted} />
      )}
      <TrackField control={control} name="track" />
      <RiskField control={control} />
      <TextField
        multiline
        control={control}
        name="description"
        label={formatMessage('hazard.report.description')}
        placeholder={formatMessage('hazard.report.descriptionPlaceholder')}
      />
      {isRadioReport ? (
        <TextField
          control={control}
          name="callerName"
          label={formatMessage('hazard.report.caller')}
          placeholder={formatMessage('hazard.report.callerPlaceholder')}
        />
      ) : (
        <PhotosField control={control} queuedCount={queuedPhotos.length} />
      )}
    </Screen>
  );
}
