import { lineDetailsSchema, type LineSummary } from '@railhead/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import type { AppResult } from '@/core/errors/app-error';
import { ChainageField, TextField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';

import { useAdminRepositories } from '../../admin-repositories';
import { FormScreen, RecordActionButton } from '../../components/form-screen';
import { RecordLoader } from '../../components/record-loader';
import { useRecordForm } from '../../components/use-record-form';
import { TimeZoneSuggestions } from './_time-zone-suggestions';

function openNewLine({ id }: { readonly id: string }): void {
  router.replace(`/admin/line/${id}`);
}

export function LineFormScreen({
  line,
}: {
  readonly line?: LineSummary;
}): ReactNode {
  const { lines } = useAdminRepositories();
  const { system } = useDependencies();
  const defaultTimeZone = line?.timeZone ?? system.getTimeZone();
  const form = useRecordForm({
    schema: lineDetailsSchema,
    defaultValues: {
      name: line?.name ?? '',
      startKm: line?.startKm ?? 0,
      endKm: line?.endKm,
      timeZone: defaultTimeZone,
    },
    saveRecord: (details, idempotencyKey): AppResult<{ id: string }> =>
      line
        ? lines.updateLine(line.id, details)
        : lines.createLine(details, idempotencyKey),
    openSavedRecord: line ? undefined : openNewLine,
  });
  const { control } = form;
  const timeZone = useWatch({ control, name: 'timeZone' });

  return (
    <FormScreen
      title={formatMessage(line ? 'admin.line.edit' : 'admin.line.new')}
      subtitle={line?.name}
      form={form}
      recordAction={
        line && {
          kind: line.active ? 'deactivate' : 'reactivate',
          recordName: line.name,
          consequence: formatMessage('admin.line.deactivation'),
          sendWrite: () => lines.updateLine(line.id, { active: !line.active }),
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label={formatMessage('admin.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="timeZone"
        label={formatMessage('admin.line.timeZone')}
        hint={formatMessage('admin.line.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      {timeZone !== defaultTimeZone && (
        <TimeZoneSuggestions
          text={timeZone}
          onSelect={(zone) =>
            form.setValue('timeZone', zone, { shouldValidate: true })
          }
        />
      )}
      <ChainageField
        control={control}
        name="startKm"
        label={formatMessage('admin.startChainage')}
        selectTextOnFocus
      />
      <ChainageField
        control={control}
        name="endKm"
        label={formatMessage('admin.endChainage')}
      />
      {line && (
        <RecordActionButton
          form={form}
          action={{
            kind: 'delete',
            recordName: line.name,
            consequence: formatMessage('admin.line.deletion'),
            sendWrite: (idempotencyKey) =>
              lines.deleteLine(line.id, idempotencyKey),
            leaveScreen: () => router.dismissTo('/lines'),
          }}
        />
      )}
    </FormScreen>
  );
}

export function EditLineScreen({ id }: { readonly id: string }): ReactNode {
  const { lines } = useAdminRepositories();
  return (
    <RecordLoader
      title={formatMessage('admin.line.edit')}
      id={id}
      loadRecord={() => lines.getLine(id)}
    >
      {(line) => <LineFormScreen line={line} />}
    </RecordLoader>
  );
}
