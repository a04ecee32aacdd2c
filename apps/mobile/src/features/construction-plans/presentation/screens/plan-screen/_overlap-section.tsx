import type {
  ConstructionPlan,
  PlanOverlaps,
  WorkSite,
} from '@railhead/contracts';
import {
  type ChainageRange,
  MS_PER_MINUTE,
  overlapsUnclearedSite,
} from '@railhead/domain';
import { unionBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import {
  ErrorState,
  ListRow,
  Notice,
  QueryView,
  Section,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useNowMs } from '@/core/time/use-now-ms';
import { LineStrip } from '@/features/diagram/presentation/components/line-strip';

import { PlanRow } from '../../components/plan-row';
import { usePlanRepository } from '../../plan-queries';

const MIN_STRIP_MARGIN_KM = 1;
const STRIP_MARGIN_RATIO = 0.25;

interface PlanProps {
  readonly plan: ConstructionPlan;
}

function getStripRange({ fromKm, toKm }: ChainageRange): ChainageRange {
  const marginKm = Math.max(
    MIN_STRIP_MARGIN_KM,
    (toKm - fromKm) * STRIP_MARGIN_RATIO
  );
  return { fromKm: fromKm - marginKm, toKm: toKm + marginKm };
}

function OverlapList({
  plan,
  plans,
  zones,
}: PlanProps & PlanOverlaps): ReactNode {
  const line = useLine();
  const nowMs = useNowMs(MS_PER_MINUTE);
  const unclearedSites = useLiveLine(({ workSites }) =>
    workSites.filter((workSite) => overlapsUnclearedSite(plan, workSite, nowMs))
  );
  const count = plans.length + zones.length;
  const summary = formatMessage('plan.overlaps.count', { count });
  return (
    <>
      <LineStrip
        label={joinDetails(formatOccupancy(plan), summary)}
        line={line}
        range={getStripRange(plan)}
        plan={plan}
        workSites={unionBy<ConstructionPlan | WorkSite, string>(
          plans,
          unclearedSites,
          ({ id }) => id
        )}
        zones={zones}
      />
      {unclearedSites.map((workSite) => (
        <Notice
          key={workSite.id}
          tone="warning"
          message={formatMessage('plan.overlaps.unclearedSite', {
            unitName: workSite.unitName,
            limits: formatOccupancy(workSite),
          })}
        />
      ))}
      <Notice tone={count === 0 ? 'neutral' : 'warning'} message={summary} />
      {zones.map((zone) => (
        <ListRow
          key={zone.id}
          icon={TriangleAlert}
          tone="danger"
          title={formatMessage('plan.overlaps.zone')}
          subtitle={formatOccupancy(zone)}
          onPress={
            zone.hazardId
              ? () => router.push(`/hazard/${zone.hazardId}`)
              : undefined
          }
        />
      ))}
      {plans.map((otherPlan) => (
        <PlanRow key={otherPlan.id} plan={otherPlan} />
      ))}
    </>
  );
}

export function OverlapSection({ plan }: PlanProps): ReactNode {
  const repository = usePlanRepository();
  const query = useApiQuery({
    queryKey: ['plans', 'overlaps', plan.id],
    loadData: () => repository.listOverlaps(plan.id),
    refreshOn: ['plan:changed', 'zone:changed'],
  });
  return (
    <Section title={formatMessage('plan.overlaps')}>
      {query.error ? (
        // An earlier "no overlap" must not outlive a failed reload.
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <QueryView query={query}>
          {(overlaps) => <OverlapList plan={plan} {...overlaps} />}
        </QueryView>
      )}
    </Section>
  );
}
