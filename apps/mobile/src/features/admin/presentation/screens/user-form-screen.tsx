import {
  createUserSchema,
  type LineSummary,
  roleSchema,
  type User,
} from '@railhead/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppButton, QueryView, ScreenLoader } from '@/core/components';
import { SelectField, TextField } from '@/core/forms';
import { formatMessage } from '@/core/i18n/format-message';

import { useAllLines, useAllUnits } from '../admin-queries';
import { useAdminRepositories } from '../admin-repositories';
import { FormScreen } from '../components/form-screen';
import { RecordLoader } from '../components/record-loader';
import {
  findSoleId,
  listRecordOptions,
  listRoleOptions,
} from '../components/record-options';
import { useRecordForm } from '../components/use-record-form';

interface UserFormProps {
  readonly user?: User;
  readonly lines: readonly LineSummary[];
}

function UserForm({ user, lines }: UserFormProps): ReactNode {
  const { users } = useAdminRepositories();
  const unitsQuery = useAllUnits();
  const preset = useLocalSearchParams<{ role?: string; lineId?: string }>();
  const form = useRecordForm({
    schema: createUserSchema,
    defaultValues: {
      name: user?.name ?? '',
      email: user?.email ?? '',
      role: user?.role ?? roleSchema.safeParse(preset.role).data ?? null,
      lineId: user?.lineId ?? preset.lineId ?? findSoleId(lines) ?? null,
      unitId: user?.unitId ?? null,
    },
    saveRecord: (fields, idempotencyKey) =>
      user
        ? users.updateRecord(user.id, fields)
        : users.createRecord(fields, idempotencyKey),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <FormScreen
      title={user?.name ?? formatMessage('admin.user.new')}
      form={form}
      recordAction={
        user && {
          kind: user.active ? 'deactivate' : 'reactivate',
          recordName: user.name,
          consequence: formatMessage('admin.user.deactivation'),
          sendWrite: () =>
            users.updateRecord(user.id, { active: !user.active }),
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
        name="email"
        label={formatMessage('admin.user.email')}
        hint={formatMessage(
          user ? 'admin.user.emailChangeHint' : 'admin.user.emailHint'
        )}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="role"
        label={formatMessage('admin.user.role')}
        hint={formatMessage(`admin.user.roleHint.${role ?? 'none'}`)}
        options={[
          ...listRoleOptions(),
          { value: null, label: formatMessage('admin.user.unassigned') },
        ]}
      />
      {role && role !== 'admin' && (
        <SelectField
          control={control}
          name="lineId"
          label={formatMessage('admin.line')}
          options={listRecordOptions(lines, user?.lineId)}
        />
      )}
      {role === 'unit' && (
        <QueryView query={unitsQuery}>
          {(units) => (
            <>
              <SelectField
                control={control}
                name="unitId"
                label={formatMessage('admin.user.unit')}
                options={listRecordOptions(units, user?.unitId)}
              />
              <AppButton
                variant="text"
                icon={Plus}
                label={formatMessage('admin.unit.new')}
                onPress={() => router.push('/admin/unit/new')}
              />
            </>
          )}
        </QueryView>
      )}
    </FormScreen>
  );
}

export function UserFormScreen({ user }: { readonly user?: User }): ReactNode {
  const linesQuery = useAllLines();
  return (
    <ScreenLoader title={formatMessage('admin.user')} query={linesQuery}>
      {(lines) => <UserForm user={user} lines={lines} />}
    </ScreenLoader>
  );
}

export function EditUserScreen({ id }: { readonly id: string }): ReactNode {
  const { users } = useAdminRepositories();
  return (
    <RecordLoader
      title={formatMessage('admin.user')}
      id={id}
      loadRecord={() => users.getRecord(id)}
    >
      {(user) => <UserFormScreen user={user} />}
    </RecordLoader>
  );
}
