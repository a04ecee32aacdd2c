import { getCheckedInHeadcount } from '@railhead/domain';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Chip, Column, ListRow, Row, StatusPill } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { formatOccupancy, joinDetails } from '@/core/i18n/format-quantity';
import { useActiveWorkSites } from '@/core/live-line/use-active-work-sites';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';

import type { DiagramActions } from '../../components/live-canvas';
import { PanelHeader } from '../../components/panel-header';
import { TrainRow } from './_train-row';

function DispatcherLinks(): ReactNode {
  return (
    <Row wrap>
      <Chip
        label={formatMessage('diagram.alarms')}
        onPress={() => router.push('/alarms')}
      />
      <Chip
        label={formatMessage('diagram.handover')}
        onPress={() => router.push('/handover')}
      />
      <Chip
        label={formatMessage('diagram.eventLog')}
        onPress={() => router.push('/event-log')}
      />
    </Row>
  );
}

/** Lists everything on the line. It is also the text equivalent of the diagram. */
export function LineOverview({
  actions,
}: {
  readonly actions: DiagramActions;
}): ReactNode {
  const { role } = useUser();
  const line = useLine();
  const trains = useLiveLine((liveLine) => liveLine.trains);
  const zones = useLiveLine((liveLine) => liveLine.zones);
  const trainCount = useLiveLine(
    ({ positions }) => Object.keys(positions).length
  );
  const workSites = useActiveWorkSites();
  const headcount = sumBy(workSites, getCheckedInHeadcount);
  // A crew that has not checked in may be on the line.
  const unreportedCount =
    sumBy(workSites, (workSite) => workSite.headcount) - headcount;

  return (
    <Column gap="xs">
      <PanelHeader
        title={line.name}
        subtitle={joinDetails(
          formatMessage('diagram.summary', { trainCount, headcount }),
          unreportedCount > 0 &&
            formatMessage('diagram.unreportedCount', { count: unreportedCount })
        )}
      />
      {role === 'dispatcher' && <DispatcherLinks />}
      <Column>
        {trains.length === 0 && (
          <ListRow
            icon={TrainFront}
            title={formatMessage('diagram.noTrains')}
            subtitle={formatMessage('diagram.noTrainsHint')}
          />
        )}
        {trains.map((train) => (
          <TrainRow
            key={train.id}
            train={train}
            onPress={() => actions.openTrain(train.id)}
          />
        ))}
        {zones.map((zone) => (
          <ListRow
            key={zone.id}
            icon={TriangleAlert}
            tone="danger"
            title={formatMessage('diagram.protectionZone')}
            subtitle={formatOccupancy(zone)}
            onPress={() => actions.openZone(zone)}
          />
        ))}
        {workSites.map((workSite) => (
          <ListRow
            key={workSite.id}
            icon={HardHat}
            tone="warning"
            title={workSite.unitName}
            subtitle={joinDetails(
              formatOccupancy(workSite),
              formatMessage('quantity.people', { count: workSite.headcount })
            )}
            status={
              workSite.checkedInAt === null && (
                <StatusPill
                  tone="warning"
                  label={formatMessage('diagram.notCheckedIn')}
                />
              )
            }
            onPress={() => actions.openWorkSite(workSite)}
          />
        ))}
      </Column>
    </Column>
  );
}
