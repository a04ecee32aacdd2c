import { createUnitSchema, type Unit } from '@railhead/contracts';
import type { ReactNode } from 'react';

import { TextField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';

import { useAdminRepositories } from '../admin-repositories';
import { FormScreen } from '../components/form-screen';
import { RecordLoader } from '../components/record-loader';
import { useRecordForm } from '../components/use-record-form';

export function UnitFormScreen({ unit }: { readonly unit?: Unit }): ReactNode {
  const { units } = useAdminRepositories();
  const form = useRecordForm({
    schema: createUnitSchema,
    defaultValues: { name: unit?.name ?? '' },
    saveRecord: (fields, idempotencyKey) =>
      unit
        ? units.updateRecord(unit.id, fields)
        : units.createRecord(fields, idempotencyKey),
  });

  return (
    <FormScreen
      title={unit?.name ?? formatMessage('admin.unit.new')}
      form={form}
      recordAction={
        unit && {
          kind: unit.active ? 'deactivate' : 'reactivate',
          recordName: unit.name,
          consequence: formatMessage('admin.unit.deactivation'),
          sendWrite: () =>
            units.updateRecord(unit.id, { active: !unit.active }),
        }
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={formatMessage('admin.name')}
        hint={formatMessage('admin.unit.nameHint')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}

export function EditUnitScreen({ id }: { readonly id: string }): ReactNode {
  const { units } = useAdminRepositories();
  return (
    <RecordLoader
      title={formatMessage('role.unit')}
      id={id}
      loadRecord={() => units.getRecord(id)}
    >
      {(unit) => <UnitFormScreen unit={unit} />}
    </RecordLoader>
  );
}
