import type { Hazard, ProtectionZone } from '@railhead/contracts';
import {
  formatChainageRange,
  isTrainAffected,
  offsetChainage,
  resolveLineOccupancy,
} from '@railhead/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AppButton, AppText, ButtonRow, Section } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import type { LineSynchronizer } from '@/core/live-line/line-synchronizer';
import { useLine } from '@/core/live-line/use-live-line';
import { LineStrip } from '@/features/diagram/presentation/components/line-strip';

import { ZoneBoundsDialog } from './_zone-bounds-dialog';

/** The length of line that the strip shows on each side of the zone. */
const STRIP_MARGIN_M = 2000;

interface ZoneSectionProps {
  readonly hazard: Hazard;
  readonly zone: ProtectionZone;
}

export function formatZoneLabel(zone: ProtectionZone): string {
  return formatMessage('hazard.zone.label', {
    range: formatChainageRange(zone),
  });
}

function listAffectedTrainIds(
  lineSynchronizer: LineSynchronizer,
  zone: ProtectionZone
): string[] {
  const { liveLine } = lineSynchronizer.store.getState();
  if (!liveLine) return [];
  const { trains } = resolveLineOccupancy(
    {
      ...liveLine,
      tunnels: liveLine.line.tunnels,
      positions: Object.values(liveLine.positions),
    },
    lineSynchronizer.getServerNowMs()
  );
  return trains
    .filter((train) => isTrainAffected(train, zone))
    .map((train) => train.id);
}

export function ZoneSection({ hazard, zone }: ZoneSectionProps): ReactNode {
  const line = useLine();
  const { lineSynchronizer } = useUserDependencies();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const stripRange = {
    fromKm: offsetChainage(zone.fromKm, -STRIP_MARGIN_M),
    toKm: offsetChainage(zone.toKm, STRIP_MARGIN_M),
  };

  const composeOrder = (): void => {
    const trainIds = listAffectedTrainIds(lineSynchronizer, zone).join(',');
    router.push({
      pathname: '/order/new',
      params: { zoneId: zone.id, trainIds },
    });
  };

  return (
    <Section title={formatMessage('hazard.zone.title')}>
      {zone.confirmedAt === null && (
        <AppText variant="detail" tone="neutral">
          {formatMessage('hazard.zone.unconfirmed')}
        </AppText>
      )}
      <LineStrip
        label={formatZoneLabel(zone)}
        line={line}
        range={stripRange}
        zones={[zone]}
      />
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={formatMessage('hazard.zone.adjust')}
          onPress={() => setIsAdjusting(true)}
        />
        <AppButton
          variant="secondary"
          label={formatMessage('hazard.zone.writeOrder')}
          onPress={composeOrder}
        />
      </ButtonRow>
      {isAdjusting && (
        <ZoneBoundsDialog
          hazard={hazard}
          bounds={zone}
          onDismiss={() => setIsAdjusting(false)}
        />
      )}
    </Section>
  );
}
