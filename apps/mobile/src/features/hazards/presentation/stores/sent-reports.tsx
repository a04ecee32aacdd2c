import { type Hazard, hazardSchema } from '@railhead/contracts';
import { formatChainageRange } from '@railhead/domain';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { createRequiredContext } from '@/core/dependencies/create-required-context';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { useSentItemListener } from '@/core/outbox/use-outbox';

import { REPORT_ITEM_KIND } from '../../domain/report-hazard';

const [SentReportsContext, useSentReports] =
  createRequiredContext<readonly Hazard[]>('SentReportsContext');
export { useSentReports };

function describeSentReport({ zone }: Hazard): string {
  return zone?.active
    ? formatMessage('hazard.report.sentWithZone', {
        range: formatChainageRange(zone),
      })
    : formatMessage('hazard.report.sent');
}

/**
 * Announces each report that the server accepts and retains it, newest first,
 * so that it stays listed if the link fails before the list has reloaded.
 */
export function SentReportsProvider({
  children,
}: PropsWithChildren): ReactNode {
  const showMessage = useSnackbar();
  const [sentReports, setSentReports] = useState<readonly Hazard[]>([]);

  useSentItemListener((item, responseBody) => {
    if (item.kind !== REPORT_ITEM_KIND) return;
    const { data: hazard } = hazardSchema.safeParse(responseBody);
    if (!hazard) return;
    setSentReports((reports) => [
      hazard,
      ...reports.filter(({ id }) => id !== hazard.id),
    ]);
    showMessage(describeSentReport(hazard));
  });

  return (
    <SentReportsContext value={sentReports}>{children}</SentReportsContext>
  );
}
