import { type Role, ROLES } from '@railhead/contracts';

import type { Option } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

interface NamedRecord {
  readonly id: string;
  readonly name: string;
  readonly active: boolean;
}

/** The active records, and the stored choice even if it is deactivated. */
export function listRecordOptions(
  records: readonly NamedRecord[],
  storedId?: string | null
): Option<string>[] {
  return records
    .filter(({ id, active }) => active || id === storedId)
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function findRecordName(
  records: readonly NamedRecord[] | undefined,
  id: string | null
): string | undefined {
  return records?.find((record) => record.id === id)?.name;
}

/** The id of the active record, when there is exactly one to choose from. */
export function findSoleId(
  records: readonly NamedRecord[]
): string | undefined {
  const [first, second] = listRecordOptions(records);
  return second ? undefined : first?.value;
}

export function listRoleOptions(): Option<Role>[] {
  return ROLES.map((role) => ({
    value: role,
    label: formatMessage(`role.${role}`),
  }));
}
