import type { WorkSite } from '@railhead/contracts';
import { isWorkSiteActive } from '@railhead/domain';
import { type ReactNode, useState } from 'react';

import { AppButton } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useUser } from '@/core/session/use-user';
import { useTimedValue } from '@/core/time/use-now-ms';

import { HeadcountDialog, type ReportKind } from './headcount-dialog';

/** Check-in and line clear for a work site that has not ended; belongs in a `ButtonRow`. */
export function ReportButtons({
  workSite,
}: {
  readonly workSite: WorkSite;
}): ReactNode {
  const { role } = useUser();
  const [reportKind, setReportKind] = useState<ReportKind | null>(null);
  const isActive = useTimedValue((nowMs) => isWorkSiteActive(workSite, nowMs));
  const isCheckedIn = workSite.checkedInAt !== null;
  const checkInKind = isCheckedIn ? 'recount' : 'checkIn';

  return (
    <>
      <AppButton
        variant={isCheckedIn ? 'secondary' : 'primary'}
        label={formatMessage(`workSite.${checkInKind}`)}
        isDisabled={
          role === 'unit' && workSite.cancelledAt !== null && !isActive
        }
        onPress={() => setReportKind(checkInKind)}
      />
      {isActive && (
        <AppButton
          variant={isCheckedIn ? 'primary' : 'secondary'}
          label={formatMessage('workSite.lineClear')}
          onPress={() => setReportKind('lineClear')}
        />
      )}
      {reportKind !== null && (
        <HeadcountDialog
          workSite={workSite}
          kind={reportKind}
          onDismiss={() => setReportKind(null)}
        />
      )}
    </>
  );
}
