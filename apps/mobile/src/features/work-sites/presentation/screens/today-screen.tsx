import {
  getLocalDate,
  isWorkSiteActive,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@railhead/domain';
import { partition, sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';

import {
  AppButton,
  ButtonRow,
  ConnectionPill,
  EmptyState,
  ListRow,
  Screen,
  Section,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';
import { useNowMs } from '@/core/time/use-now-ms';
import { CrewWarning } from '@/features/alarms/presentation/components/crew-warning';
import { PlanStatusPill } from '@/features/construction-plans/presentation/components/plan-row';
import { formatPeriod } from '@/features/construction-plans/presentation/format-period';
import { OrderCorrections } from '@/features/orders/presentation/components/order-corrections';

import { ReportButtons } from '../components/report-buttons';
import { WorkSiteCard } from '../components/work-site-card';

/** Lets a crew check in before midnight for a shift that starts after it. */
const LOOKAHEAD_MS = 2 * MS_PER_HOUR;
const MAX_UPCOMING_COUNT = 5;

export function TodayScreen(): ReactNode {
  const { timeZone } = useLine();
  const { unitId } = useUser();
  const nowMs = useNowMs(MS_PER_MINUTE);
  const unitSites = useLiveLine(({ workSites }) =>
    sortBy(
      workSites.filter((workSite) => workSite.unitId === unitId),
      ['startAt']
    )
  );
  const [currentSites, upcomingSites] = partition(
    unitSites,
    (workSite) =>
      isWorkSiteActive(workSite, nowMs + LOOKAHEAD_MS) ||
      getLocalDate(workSite.startAt, timeZone) === getLocalDate(nowMs, timeZone)
  );

  return (
    <Screen
      title={formatMessage('tab.today')}
      subtitle={formatTime(nowMs, timeZone, 'date')}
      headerActions={<ConnectionPill />}
    >
      <CrewWarning />
      <OrderCorrections />
      {currentSites.map((workSite) => (
        <WorkSiteCard key={workSite.id} workSite={workSite}>
          <ButtonRow>
            <ReportButtons workSite={workSite} />
          </ButtonRow>
          <AppButton
            variant="text"
            label={formatMessage('workSite.viewPlan')}
            onPress={() => router.push(`/plan/${workSite.id}`)}
          />
        </WorkSiteCard>
      ))}
      {currentSites.length === 0 && (
        <EmptyState
          icon={HardHat}
          title={formatMessage('today.empty')}
          message={formatMessage('today.emptyMessage')}
        >
          <AppButton
            variant="secondary"
            label={formatMessage('plans.new')}
            onPress={() => router.push('/plan/new')}
          />
        </EmptyState>
      )}
      {upcomingSites.length > 0 && (
        <Section title={formatMessage('today.later')}>
          {upcomingSites.slice(0, MAX_UPCOMING_COUNT).map((workSite) => (
            <ListRow
              key={workSite.id}
              icon={CalendarClock}
              title={formatPeriod(workSite, timeZone)}
              subtitle={formatOccupancy(workSite)}
              status={
                workSite.cancelledAt !== null && (
                  <PlanStatusPill status="cancelled" />
                )
              }
              onPress={() => router.push(`/plan/${workSite.id}`)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
