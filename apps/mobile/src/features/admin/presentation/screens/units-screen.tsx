import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import { usePagedQuery } from '@/core/queries/use-api-query';

import { useAdminRepositories } from '../admin-repositories';
import { RecordListScreen } from '../components/record-list-screen';
import { EditUnitScreen } from './unit-form-screen';

export function UnitsScreen(): ReactNode {
  const { units } = useAdminRepositories();
  const query = usePagedQuery({
    queryKey: ['admin', 'units'],
    loadPage: (cursor) => units.listRecords({}, cursor),
  });
  return (
    <RecordListScreen
      kind="unit"
      icon={HardHat}
      query={query}
      describeRecord={({ name }) => ({ title: name })}
      renderDetail={(id) => <EditUnitScreen id={id} />}
    />
  );
}
