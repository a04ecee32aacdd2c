import {
  createTrainSchema,
  type LineSummary,
  type Train,
  type User,
} from '@railhead/contracts';
import { useLocalSearchParams } from 'expo-router';
import { ResultAsync } from 'neverthrow';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { QueryView, ScreenLoader } from '@/core/components';
import { SelectField, SelectInput, TextField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';
import { type ApiQuery, useApiQuery } from '@/core/queries/use-api-query';

import { listAllRecords, useAllLines } from '../admin-queries';
import { useAdminRepositories } from '../admin-repositories';
import { FormScreen } from '../components/form-screen';
import { RecordLoader } from '../components/record-loader';
import {
  findRecordName,
  findSoleId,
  listRecordOptions,
} from '../components/record-options';
import { useRecordForm } from '../components/use-record-form';

interface TrainFormProps {
  readonly train?: Train;
  readonly lines: readonly LineSummary[];
}

/** The drivers of the line who drive no train other than `trainId`. */
function useAvailableDrivers(
  lineId: string,
  trainId?: string
): ApiQuery<readonly User[]> {
  const { users, trains } = useAdminRepositories();
  return useApiQuery({
    queryKey: ['admin', 'available-drivers', lineId, trainId],
    enabled: lineId !== '',
    loadData: () =>
      ResultAsync.combine([
        listAllRecords(users, { lineId, role: 'driver' }),
        listAllRecords(trains, { lineId }),
      ]).map(([drivers, lineTrains]) => {
        const assignedIds = lineTrains
          .filter(({ id }) => id !== trainId)
          .map(({ driverUserId }) => driverUserId);
        return drivers.filter(({ id }) => !assignedIds.includes(id));
      }),
  });
}

function TrainForm({ train, lines }: TrainFormProps): ReactNode {
  const { trains } = useAdminRepositories();
  const preset = useLocalSearchParams<{ lineId?: string }>();
  const form = useRecordForm({
    schema: createTrainSchema,
    defaultValues: {
      code: train?.code ?? '',
      lineId: train?.lineId ?? preset.lineId ?? findSoleId(lines) ?? '',
      driverUserId: train?.driverUserId ?? null,
    },
    saveRecord: (fields, idempotencyKey) =>
      train
        ? trains.updateRecord(train.id, fields)
        : trains.createRecord(fields, idempotencyKey),
  });
  const { control } = form;
  const { field: lineField, fieldState } = useController({
    control,
    name: 'lineId',
  });
  const driversQuery = useAvailableDrivers(lineField.value, train?.id);

  const selectLine = (lineId: string): void => {
    if (lineId !== lineField.value) form.setValue('driverUserId', null);
    lineField.onChange(lineId);
  };

  return (
    <FormScreen
      title={train?.code ?? formatMessage('admin.train.new')}
      subtitle={train && findRecordName(lines, train.lineId)}
      form={form}
      recordAction={
        train && {
          kind: train.active ? 'deactivate' : 'reactivate',
          recordName: train.code,
          consequence: formatMessage('admin.train.deactivation'),
          sendWrite: () =>
            trains.updateRecord(train.id, { active: !train.active }),
        }
      }
    >
      <TextField
        control={control}
        name="code"
        label={formatMessage('admin.train.code')}
        hint={formatMessage('admin.train.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!train && (
        <SelectInput
          label={formatMessage('admin.line')}
          options={listRecordOptions(lines)}
          value={lineField.value}
          onChange={selectLine}
          errorMessage={
            fieldState.error && formatMessage('admin.train.lineRequired')
          }
        />
      )}
      {lineField.value !== '' && train?.active !== false && (
        <QueryView query={driversQuery}>
          {(drivers) => (
            <SelectField
              control={control}
              name="driverUserId"
              label={formatMessage('role.driver')}
              hint={formatMessage('admin.train.driverHint')}
              options={[
                ...listRecordOptions(drivers),
                { value: null, label: formatMessage('admin.train.noDriver') },
              ]}
            />
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}

export function TrainFormScreen({
  train,
}: {
  readonly train?: Train;
}): ReactNode {
  const linesQuery = useAllLines();
  return (
    <ScreenLoader title={formatMessage('admin.train')} query={linesQuery}>
      {(lines) => <TrainForm train={train} lines={lines} />}
    </ScreenLoader>
  );
}

export function EditTrainScreen({ id }: { readonly id: string }): ReactNode {
  const { trains } = useAdminRepositories();
  return (
    <RecordLoader
      title={formatMessage('admin.train')}
      id={id}
      loadRecord={() => trains.getRecord(id)}
    >
      {(train) => <TrainFormScreen train={train} />}
    </RecordLoader>
  );
}
