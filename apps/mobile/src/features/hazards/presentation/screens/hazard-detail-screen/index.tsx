import type { Hazard } from '@railhead/contracts';
import { formatChainage } from '@railhead/domain';
import type { ReactNode } from 'react';

import {
  AppText,
  Card,
  QueryView,
  Row,
  Screen,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useApiQuery } from '@/core/queries/use-api-query';
import { useUser } from '@/core/session/use-user';

import { getHazardState } from '../../../domain/hazard-state';
import { HazardStatePill } from '../../components/hazard-row';
import { useHazardRepository } from '../../hazard-repository-context';
import { HazardActions } from './_hazard-actions';
import { HazardHistory } from './_hazard-history';
import { PhotoGallery } from './_photo-gallery';
import { UnwarnedTrains } from './_unwarned-trains';
import { formatZoneLabel, ZoneSection } from './_zone-section';

function HazardSummary({ hazard }: { readonly hazard: Hazard }): ReactNode {
  const { zone } = hazard;
  return (
    <Card>
      <AppText selectable>{hazard.description}</AppText>
      <Row wrap>
        {getHazardState(hazard) !== 'zoned' && (
          <HazardStatePill hazard={hazard} />
        )}
        {zone && (
          <StatusPill
            label={formatZoneLabel(zone)}
            tone={zone.active ? 'danger' : 'neutral'}
          />
        )}
      </Row>
    </Card>
  );
}

export function HazardDetailScreen({
  hazardId,
}: {
  readonly hazardId: string;
}): ReactNode {
  const repository = useHazardRepository();
  const isDispatcher = useUser().role === 'dispatcher';
  const query = useApiQuery({
    queryKey: ['hazard', hazardId],
    loadData: () => repository.getHazard(hazardId),
    refreshOn: ['hazard:changed', 'zone:changed'],
  });
  const { data } = query;

  return (
    <Screen
      title={
        data
          ? formatMessage('hazard.titleAt', {
              chainage: formatChainage(data.km),
            })
          : formatMessage('hazard.title')
      }
      subtitle={
        data &&
        joinDetails(
          formatMessage(`hazard.risk.phrase.${data.risk}`),
          formatMessage(`track.phrase.${data.track}`)
        )
      }
      footer={
        isDispatcher &&
        data &&
        (data.status !== 'closed' || data.zone) && (
          <HazardActions hazard={data} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(hazard) => (
          <>
            <HazardSummary hazard={hazard} />
            <PhotoGallery hazard={hazard} />
            {isDispatcher && hazard.zone?.active && (
              <>
                <UnwarnedTrains hazardId={hazard.id} />
                <ZoneSection hazard={hazard} zone={hazard.zone} />
              </>
            )}
            <HazardHistory hazard={hazard} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
