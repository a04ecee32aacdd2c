import type { ProtectionZone, WorkSite } from '@railhead/contracts';
import { formatChainageRange } from '@railhead/domain';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ChartAxis } from '@/core/chart/use-chart-axis';
import { useChartGesture } from '@/core/chart/use-chart-gesture';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { useActiveWorkSites } from '@/core/live-line/use-active-work-sites';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { DiagramScaleContext, getLabelKm } from '../canvas/diagram-scale';
import type { LiveDiagramLanes } from '../canvas/lanes';
import { LineLayers } from '../canvas/line-layers';
import { OccupancyBand } from '../canvas/occupancy-band';
import { describeLine } from '../describe-line';
import { Callout } from './_callout';
import { TrainMarker } from './_train-marker';
import { CalloutLayoutContext, createCalloutLayout } from './callout-layout';

/** What a tap on the canvas or on a row of the panel does. */
export interface DiagramActions {
  readonly openTrain: (trainId: string) => void;
  readonly openZone: (zone: ProtectionZone) => void;
  readonly openWorkSite: (workSite: WorkSite) => void;
}

interface LiveCanvasProps {
  readonly axis: ChartAxis;
  readonly lanes: LiveDiagramLanes;
  readonly selectedTrainId: string | undefined;
  readonly actions: DiagramActions;
  readonly onPanStart: () => void;
}

export function LiveCanvas({
  axis,
  lanes,
  selectedTrainId,
  actions,
  onPanStart,
}: LiveCanvasProps): ReactNode {
  const styles = useStyles();
  const line = useLine();
  const trains = useLiveLine((liveLine) => liveLine.trains);
  const zones = useLiveLine((liveLine) => liveLine.zones);
  const workSites = useActiveWorkSites();
  const gesture = useChartGesture(
    lanes.isVertical ? { y: axis, onPanStart } : { x: axis, onPanStart }
  );
  const scale = { ...axis, lanes };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="line-diagram"
        role="figure"
        aria-label={describeLine(line)}
        style={styles.canvas}
      >
        <DiagramScaleContext value={scale}>
          <LineLayers line={line} />
          <CalloutLayoutContext
            value={createCalloutLayout(scale, workSites, selectedTrainId)}
          >
            {workSites.map((workSite) => (
              <Fragment key={workSite.id}>
                <Callout
                  id={workSite.id}
                  km={getLabelKm(scale, workSite)}
                  track={workSite.track}
                  tone="warning"
                  title={formatMessage('diagram.workSite')}
                  detail={joinDetails(
                    formatMessage('quantity.people', {
                      count: workSite.headcount,
                    }),
                    workSite.unitName
                  )}
                  onPress={() => actions.openWorkSite(workSite)}
                />
                <OccupancyBand kind="workSite" occupancy={workSite} />
              </Fragment>
            ))}
            {zones.map((zone) => (
              <Fragment key={zone.id}>
                <Callout
                  id={zone.id}
                  km={getLabelKm(scale, zone)}
                  track={zone.track}
                  tone="danger"
                  title={formatMessage('diagram.protectionZone')}
                  detail={formatChainageRange(zone)}
                  onPress={() => actions.openZone(zone)}
                />
                <OccupancyBand kind="zone" occupancy={zone} />
              </Fragment>
            ))}
            {trains.map((train) => (
              <TrainMarker
                key={train.id}
                train={train}
                isSelected={train.id === selectedTrainId}
                onPress={() => actions.openTrain(train.id)}
              />
            ))}
          </CalloutLayoutContext>
        </DiagramScaleContext>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    flex: 1,
    zIndex: 0,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
}));
