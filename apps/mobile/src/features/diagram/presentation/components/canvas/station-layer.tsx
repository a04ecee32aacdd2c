import { type ChainageRange, containsChainage } from '@railhead/domain';
import { sortBy } from 'es-toolkit/array';
import { Fragment, type ReactNode } from 'react';

import { arrangeLabels } from '@/core/chart/arrange-labels';
import { toPixel } from '@/core/chart/axis-window';
import { radii } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { PointAnchor } from './anchors';
import { CanvasText } from './canvas-text';
import {
  getKmPerPixel,
  getLabelKm,
  getLabelledRange,
  getRenderedRange,
  useDiagramScale,
} from './diagram-scale';
import { centerLane } from './lanes';

const STATION_WIDTH_PX = 44;
const STATION_LENGTH_PX = 16;
const MARK_WIDTH_PX = 30;
const MARK_LENGTH_PX = 2;
const VERTICAL_LABEL_PX = 34;
const HORIZONTAL_LABEL_PX = 96;
const MIN_NAMED_TUNNEL_PX = 10;

export interface NamedFeatures {
  readonly stations: readonly { readonly name: string; readonly km: number }[];
  readonly tunnels: readonly (ChainageRange & {
    readonly name?: string | null;
  })[];
}

/** Stations and the names of the longest tunnels. A station without room for its name is a thin mark. */
export function StationLayer({ stations, tunnels }: NamedFeatures): ReactNode {
  const styles = useStyles();
  const scale = useDiagramScale();
  const { isVertical, centerPx, names: lane } = scale.lanes;
  const sizePx = isVertical ? VERTICAL_LABEL_PX : HORIZONTAL_LABEL_PX;
  const minTunnelKm = MIN_NAMED_TUNNEL_PX * getKmPerPixel(scale);

  const stationNames = stations.map(({ name, km }) => ({
    name,
    km,
    isStation: true,
  }));
  const tunnelNames = sortBy(tunnels, [({ fromKm, toKm }) => fromKm - toKm])
    .filter(({ name, fromKm, toKm }) => name && toKm - fromKm >= minTunnelKm)
    .map((tunnel) => ({
      name: tunnel.name,
      km: getLabelKm(scale, tunnel),
      isStation: false,
    }));
  const labels = [...stationNames, ...tunnelNames]
    .map((label, index) => ({
      ...label,
      id: String(index),
      sizePx,
      centerPx: toPixel(label.km, scale.window, scale.pixels),
    }))
    .filter(({ km }) => containsChainage(getRenderedRange(scale), km));
  const arranged = arrangeLabels(
    labels.filter(({ km }) =>
      containsChainage(getLabelledRange(scale, sizePx), km)
    )
  );

  return labels.map(({ id, km, name, isStation }) =>
    arranged.has(id) ? (
      <Fragment key={id}>
        {isStation && (
          <PointAnchor
            km={km}
            lane={centerLane(centerPx, STATION_WIDTH_PX)}
            sizePx={STATION_LENGTH_PX}
            style={styles.station}
          />
        )}
        <PointAnchor km={km} lane={lane} sizePx={sizePx}>
          <CanvasText
            variant={isStation ? 'captionStrong' : 'caption'}
            tone={isStation ? undefined : 'neutral'}
            numberOfLines={2}
            style={{ textAlign: isVertical ? 'right' : 'center' }}
          >
            {name}
          </CanvasText>
        </PointAnchor>
      </Fragment>
    ) : (
      isStation && (
        <PointAnchor
          key={id}
          km={km}
          lane={centerLane(centerPx, MARK_WIDTH_PX)}
          sizePx={MARK_LENGTH_PX}
          style={styles.mark}
        />
      )
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  station: {
    zIndex: 1,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  mark: { backgroundColor: colors.track },
}));
