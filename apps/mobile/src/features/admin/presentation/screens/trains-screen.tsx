import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { usePagedQuery } from '@/core/queries/use-api-query';

import { useAllLines } from '../admin-queries';
import { useAdminRepositories } from '../admin-repositories';
import { RecordListScreen } from '../components/record-list-screen';
import { findRecordName } from '../components/record-options';
import { EditTrainScreen } from './train-form-screen';

export function TrainsScreen(): ReactNode {
  const { trains } = useAdminRepositories();
  const { data: lines } = useAllLines();
  const query = usePagedQuery({
    queryKey: ['admin', 'trains'],
    loadPage: (cursor) => trains.listRecords({}, cursor),
  });
  return (
    <RecordListScreen
      kind="train"
      icon={TrainFront}
      query={query}
      describeRecord={({ code, lineId, driverName }) => ({
        title: code,
        subtitle: joinDetails(driverName, findRecordName(lines, lineId)),
        warning: !driverName && formatMessage('admin.train.noDriver'),
      })}
      renderDetail={(id) => <EditTrainScreen id={id} />}
    />
  );
}
