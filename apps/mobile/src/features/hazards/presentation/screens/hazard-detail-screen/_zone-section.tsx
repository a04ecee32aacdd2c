import type { Hazard, ProtectionZone } from '@railhead/contracts';
import {
  containsChainage,
  formatChainageRange,
  offsetChainage,
} from '@railhead/domain';
import { type ReactNode, useState } from 'react';

import { AppButton, AppText, ButtonRow, Section } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useNowMs } from '@/core/time/use-now-ms';
import { resolveLiveOccupancy } from '@/features/alarms/domain/live-occupancy';
import { TrainIcon } from '@/features/diagram/presentation/components/canvas/train-icon';
import { LineStrip } from '@/features/diagram/presentation/components/line-strip';

import { WriteOrderButton } from './_write-order-button';
import { ZoneBoundsDialog } from './_zone-bounds-dialog';

/** The length of line that the strip shows on each side of the zone. */
const STRIP_MARGIN_M = 2000;

interface ZoneProps {
  readonly zone: ProtectionZone;
}

export function formatZoneLabel(zone: ProtectionZone): string {
  return formatMessage('hazard.zone.label', {
    range: formatChainageRange(zone),
  });
}

function ZoneStrip({ zone }: ZoneProps): ReactNode {
  const line = useLine();
  const { trains, areas } = resolveLiveOccupancy(
    useLiveLine((liveLine) => liveLine),
    useNowMs()
  );
  const range = {
    fromKm: offsetChainage(zone.fromKm, -STRIP_MARGIN_M),
    toKm: offsetChainage(zone.toKm, STRIP_MARGIN_M),
  };
  const nearbyTrains = trains.filter(({ position }) =>
    containsChainage(range, position.km)
  );

  return (
    <LineStrip
      label={formatZoneLabel(zone)}
      line={line}
      range={range}
      zones={areas.filter((area) => area.kind === 'zone')}
      workSites={areas.filter((area) => area.kind === 'work_site')}
    >
      {nearbyTrains.map(({ id, position, track, status }) => (
        <TrainIcon
          key={id}
          km={position.km}
          track={track}
          isLive={status === 'live'}
        />
      ))}
    </LineStrip>
  );
}

export function ZoneSection({
  hazard,
  zone,
}: ZoneProps & { readonly hazard: Hazard }): ReactNode {
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <Section title={formatMessage('hazard.zone.title')}>
      {zone.confirmedAt === null && (
        <AppText variant="detail" tone="neutral">
          {formatMessage('hazard.zone.unconfirmed')}
        </AppText>
      )}
      <ZoneStrip zone={zone} />
      <ButtonRow>
        <AppButton
          variant="secondary"
          label={formatMessage('hazard.zone.adjust')}
          onPress={() => setIsAdjusting(true)}
        />
        {zone.confirmedAt === null && (
          <WriteOrderButton variant="secondary" zone={zone} />
        )}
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
