import type { ReactNode } from 'react';

import { loadAllPages } from '@/core/api/load-all-pages';
import { Screen } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLineSync, useLiveLine } from '@/core/live-line/use-live-line';
import { PrintButton } from '@/core/printing/print-button';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useUser } from '@/core/session/use-user';
import { useNowMs } from '@/core/time/use-now-ms';
import { usePlanRepository } from '@/features/construction-plans/presentation/plan-queries';

import { createHandoverPrintout } from '../../handover-printout';
import { listHandoverSections } from '../../handover-sections';
import { SectionView } from './_section-view';

export function HandoverScreen(): ReactNode {
  const { name: dispatcherName } = useUser();
  const liveLine = useLiveLine((current) => current);
  const outdatedSinceMs = useLineSync(({ connection, syncedAtMs }) =>
    connection === 'live' ? null : syncedAtMs
  );
  const planRepository = usePlanRepository();
  const planQuery = useApiQuery({
    queryKey: ['handover', 'pending-plans'],
    loadData: () =>
      loadAllPages((cursor) =>
        planRepository.listPlans({
          status: 'submitted',
          sort: 'earliest',
          cursor,
        })
      ),
    refreshOn: ['plan:changed'],
  });
  const nowMs = useNowMs();
  const { line } = liveLine;
  const sections = listHandoverSections({
    ...liveLine,
    pendingPlans: planQuery.data,
    nowMs,
  });

  return (
    <Screen
      title={formatMessage('handover.title')}
      subtitle={joinDetails(
        line.name,
        formatTime(outdatedSinceMs ?? nowMs, line.timeZone, 'dateTime')
      )}
      footer={
        <PrintButton
          createDocument={() =>
            createHandoverPrintout({
              sections,
              line,
              dispatcherName,
              nowMs,
              outdatedSinceMs,
            })
          }
        />
      }
      onRefresh={planQuery.refetch}
    >
      {sections.map((section) => (
        <SectionView key={section.name} section={section} />
      ))}
    </Screen>
  );
}
