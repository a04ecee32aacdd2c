import Radar from 'lucide-react-native/icons/radar';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import { AppText, Card, Column, IconBadge, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatDistance, joinDetails } from '@/core/i18n/format-quantity';
import { useLineSync } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';
import { useAppTheme } from '@/core/theme/use-app-theme';
import { useNowMs } from '@/core/time/use-now-ms';

import { getCrewStatus } from '../../domain/crew-status';
import { describeThreat } from '../alerts/crew-alert-source';

/** The train status of a checked-in crew. In any danger or doubt, the banner replaces it. */
export function CrewWarning(): ReactNode {
  const { tones } = useAppTheme();
  const { unitId } = useUser();
  const nowMs = useNowMs();
  const { liveLine, connection, syncedAtMs } = useLineSync((state) => state);
  const status =
    liveLine &&
    getCrewStatus({ liveLine, connection, syncedAtMs, nowMs }, unitId);
  if (status?.kind !== 'connected') return null;

  const [threat] = status.threats;
  const isStanding = threat?.kind === 'standing';
  if (threat && !isStanding && threat.kind !== 'distant') return null;

  const tone = isStanding ? 'warning' : 'primary';
  return (
    <Card style={{ backgroundColor: tones[tone].tint }}>
      <Row gap="md">
        <IconBadge isSolid icon={isStanding ? TrainFront : Radar} tone={tone} />
        <Column fill gap="xxs">
          <AppText variant="strong" tone={tone}>
            {formatMessage(
              isStanding ? 'crewStatus.standing' : 'crewStatus.noTrain'
            )}
          </AppText>
          {threat && (
            <AppText variant="detail">
              {joinDetails(
                describeThreat(threat),
                formatMessage('crewStatus.distance', {
                  distance: formatDistance(threat.distanceM),
                })
              )}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText variant="detail" tone="neutral">
        {formatMessage('crewStatus.advice')}
      </AppText>
    </Card>
  );
}
