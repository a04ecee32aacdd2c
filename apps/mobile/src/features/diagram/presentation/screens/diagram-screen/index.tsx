import type { ChainageRange } from '@railhead/domain';
import { router, useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '@/core/chart/use-layout-size';
import { ZoomButtons } from '@/core/chart/zoom-buttons';
import { Column, RoundButton } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { useUser } from '@/core/session/use-user';
import { useBreakpoint } from '@/core/theme/use-breakpoint';

import type { SearchResult } from '../../../domain/search-line';
import { type DiagramActions, LiveCanvas } from '../../components/live-canvas';
import { useChainageAxis } from '../../components/use-chainage-axis';
import { TrainDetail } from '../train-detail';
import { createDiagramLayout } from './_diagram-layout';
import { LineOverview } from './_overview';
import { SheetPanel, SidePanel } from './_panels';
import { DiagramSearch } from './_search';
import { TrainFollower } from './_train-follower';

const RANGE_MARGIN_KM = 2;

export function DiagramScreen(): ReactNode {
  const isDispatcher = useUser().role === 'dispatcher';
  const { isLandscape } = useBreakpoint();
  const [size, handleLayout] = useLayoutSize();
  const layout = createDiagramLayout(size, useSafeAreaInsets(), isLandscape);
  const axis = useChainageAxis(useLine(), layout.pixels);
  const { trainId } = useLocalSearchParams<{ trainId?: string }>();
  const train = useLiveLine(({ trains }) =>
    trains.find(({ id }) => id === trainId)
  );
  const [isFollowing, setIsFollowing] = useState(true);

  const showRange = ({ fromKm, toKm }: ChainageRange): void => {
    setIsFollowing(false);
    axis.showWindow({
      start: fromKm - RANGE_MARGIN_KM,
      end: toKm + RANGE_MARGIN_KM,
    });
  };
  const showWholeLine = (): void => {
    setIsFollowing(false);
    axis.showWindow(axis.limits.bounds);
  };
  const actions: DiagramActions = {
    openTrain: (id) => {
      setIsFollowing(true);
      router.setParams({ trainId: id });
    },
    openZone: (zone) =>
      isDispatcher ? router.push(`/hazard/${zone.hazardId}`) : showRange(zone),
    openWorkSite: (workSite) =>
      isDispatcher
        ? router.push(`/work-site/${workSite.id}`)
        : showRange(workSite),
  };
  const openSearchResult = (result: SearchResult): void =>
    result.kind === 'train'
      ? actions.openTrain(result.id)
      : showRange(result.range);

  const Panel = isLandscape ? SidePanel : SheetPanel;
  const controls = (
    <ZoomButtons onZoom={axis.zoomCenter}>
      {train && !isFollowing && (
        <RoundButton
          isTransparent
          icon={LocateFixed}
          label={formatMessage('diagram.followTrain')}
          onPress={() => setIsFollowing(true)}
        />
      )}
      <RoundButton
        isTransparent
        icon={Maximize}
        label={formatMessage('diagram.fitLine')}
        onPress={showWholeLine}
      />
    </ZoomButtons>
  );

  return (
    <Column fill onLayout={handleLayout}>
      <LiveCanvas
        key={String(isLandscape)}
        axis={axis}
        lanes={layout.lanes}
        selectedTrainId={train?.id}
        actions={actions}
        onPanStart={() => setIsFollowing(false)}
      />
      {train && isFollowing && <TrainFollower trainId={train.id} axis={axis} />}
      <Panel
        layout={layout}
        search={<DiagramSearch onSelect={openSearchResult} />}
        controls={controls}
        detailId={train?.id}
      >
        {train ? (
          <TrainDetail
            train={train}
            onClose={() => router.setParams({ trainId: undefined })}
          />
        ) : (
          <LineOverview actions={actions} />
        )}
      </Panel>
    </Column>
  );
}
