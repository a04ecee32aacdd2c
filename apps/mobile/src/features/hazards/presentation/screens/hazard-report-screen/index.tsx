import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { navigateBack } from '@/core/navigation/navigate-back';
import { useOutboxItems } from '@/core/outbox/use-outbox';

import { REPORT_ITEM_KIND } from '../../../domain/report-hazard';
import { ReportForm } from './_report-form';

/** The inspector's Report tab, which starts an empty form after each report. */
export function ReportTabScreen(): ReactNode {
  const [reportCount, setReportCount] = useState(0);
  const showMyReports = (): void => {
    setReportCount(reportCount + 1);
    router.navigate('/my-reports');
  };
  return <ReportForm key={reportCount} onQueued={showMyReports} />;
}

/** A radio report, or the correction of the rejected report `outboxItemId`. */
export function NewHazardScreen(): ReactNode {
  const { outboxItemId } = useLocalSearchParams<{ outboxItemId?: string }>();
  const rejectedItem = useOutboxItems(REPORT_ITEM_KIND).find(
    ({ id }) => id === outboxItemId
  );
  return (
    <ReportForm
      key={rejectedItem?.id}
      confirmsDiscard
      rejectedItem={rejectedItem}
      onQueued={navigateBack}
    />
  );
}
