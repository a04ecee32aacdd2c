import { type Role, type User } from '@railhead/contracts';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';

import { Column, FilterChips, SearchField } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { spacing } from '@/core/theme/theme';

import { useAllLines, useAllUnits, useUserPages } from '../admin-queries';
import {
  type RecordDescription,
  RecordListScreen,
} from '../components/record-list-screen';
import { findRecordName, listRoleOptions } from '../components/record-options';
import { EditUserScreen } from './user-form-screen';

export function UsersScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<Role>();
  const query = useUserPages({
    search: searchText.trim() || undefined,
    role: roleFilter,
  });
  const { data: lines } = useAllLines();
  const { data: units } = useAllUnits();

  const describeUser = (user: User): RecordDescription => {
    if (!user.role) {
      const warning = formatMessage('admin.user.unassigned');
      return { title: user.name, subtitle: user.email, warning };
    }
    const assignment = joinDetails(
      findRecordName(units, user.unitId) ?? formatMessage(`role.${user.role}`),
      findRecordName(lines, user.lineId)
    );
    return { title: user.name, subtitle: `${user.email}\n${assignment}` };
  };

  return (
    <RecordListScreen
      kind="user"
      icon={UserRound}
      query={query}
      filters={
        <Column gap="sm" style={{ paddingBottom: spacing.sm }}>
          <SearchField
            placeholder={formatMessage('admin.user.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips
            label={formatMessage('admin.user.role')}
            options={[
              { value: undefined, label: formatMessage('admin.user.allRoles') },
              ...listRoleOptions(),
            ]}
            value={roleFilter}
            onChange={setRoleFilter}
          />
        </Column>
      }
      describeRecord={describeUser}
      renderDetail={(id) => <EditUserScreen id={id} />}
    />
  );
}
