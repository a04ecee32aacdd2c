import { getCheckedInHeadcount } from '@railhead/domain';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';

import { useActiveWorkSites } from '../use-work-sites';

/** The number of people on the line. Active sites without a check-in are counted separately. */
export function HeadcountSummary(): ReactNode {
  const workSites = useActiveWorkSites();
  if (workSites.length === 0) return null;

  const unknownCount = workSites.filter(
    ({ checkedInAt }) => checkedInAt === null
  ).length;
  return (
    <ListRow
      icon={Users}
      tone="warning"
      title={formatMessage('workSites.people', {
        count: sumBy(workSites, getCheckedInHeadcount),
      })}
      subtitle={joinDetails(
        formatMessage('workSites.active', { count: workSites.length }),
        unknownCount > 0 &&
          formatMessage('workSites.unknown', { count: unknownCount })
      )}
      onPress={() => router.push('/work-site')}
    />
  );
}
