import type { LineSummary } from '@railhead/contracts';
import { formatChainageRange, getLineRange } from '@railhead/domain';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { usePagedQuery } from '@/core/queries/use-api-query';

import { useAdminRepositories } from '../admin-repositories';
import {
  type RecordDescription,
  RecordListScreen,
} from '../components/record-list-screen';
import { LineScreen } from './line-screen';

function describeLine(line: LineSummary): RecordDescription {
  return {
    title: line.name,
    subtitle: joinDetails(
      formatChainageRange(getLineRange(line)),
      formatMessage('admin.stations.count', { count: line.stations.length })
    ),
    warning: !line.alignmentRange && formatMessage('admin.alignment.empty'),
  };
}

export function LinesScreen(): ReactNode {
  const { lines } = useAdminRepositories();
  const query = usePagedQuery({
    queryKey: ['admin', 'lines'],
    loadPage: (cursor) => lines.listLines(cursor),
  });
  const isListed = (id: string): boolean | undefined =>
    query.data?.some((line) => line.id === id);

  return (
    <RecordListScreen
      kind="line"
      icon={Route}
      query={query}
      describeRecord={describeLine}
      renderDetail={(id) => isListed(id) && <LineScreen id={id} />}
    />
  );
}
