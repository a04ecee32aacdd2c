import type { Track } from '@railhead/domain';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLiveLine } from '@/core/live-line/use-live-line';
import { opacities, radii, spacing, type Tone } from '@/core/theme/theme';
import { createThemedStyles, useAppTheme } from '@/core/theme/use-app-theme';

import { PointAnchor } from '../canvas/anchors';
import { CanvasText } from '../canvas/canvas-text';
import { useDiagramScale } from '../canvas/diagram-scale';
import { getTrackCenterPx } from '../canvas/lanes';
import {
  type CalloutSlot,
  getCalloutSizePx,
  useCalloutLayout,
} from './callout-layout';

interface CalloutProps {
  readonly id: string;
  readonly km: number;
  readonly track: Track;
  readonly tone: Tone;
  readonly title: string;
  readonly detail: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

/** A line from the track to the near edge of a callout that is shifted by `shiftPx`. */
function LeaderLine({
  km,
  track,
  lane,
  tone,
  shiftPx,
}: CalloutProps & CalloutSlot): ReactNode {
  const { tones } = useAppTheme();
  const { lanes } = useDiagramScale();
  const trackPx = getTrackCenterPx(lanes, track);
  const [x, y] = lanes.isVertical
    ? [lane.offsetPx - trackPx, shiftPx]
    : [shiftPx, lane.offsetPx + lane.sizePx - trackPx];
  return (
    <PointAnchor km={km} lane={{ offsetPx: trackPx, sizePx: 1 }} sizePx={1}>
      <View
        style={{
          width: Math.hypot(x, y) + spacing.xs,
          height: 1,
          backgroundColor: tones[tone].text,
          transformOrigin: 'left',
          transform: [{ rotate: `${Math.atan2(y, x)}rad` }],
        }}
      />
    </PointAnchor>
  );
}

/** The label card of a train, zone or work site. Renders nothing when it has no room. */
export function Callout(props: CalloutProps): ReactNode {
  const { id, km, tone, title, detail, isSelected, onPress } = props;
  const styles = useStyles();
  const scale = useDiagramScale();
  const getLayout = useCalloutLayout();
  const slot = useLiveLine((liveLine) => getLayout(liveLine).get(id));
  if (!slot) return null;

  return (
    <>
      <LeaderLine {...props} {...slot} />
      <PointAnchor
        km={km}
        {...slot}
        sizePx={getCalloutSizePx(scale)}
        style={styles.anchor}
      >
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <View style={[styles.card, isSelected && styles.selected]}>
            <CanvasText
              variant="captionStrong"
              tone={tone === 'live' ? undefined : tone}
            >
              {title}
            </CanvasText>
            <CanvasText tone="neutral">{detail}</CanvasText>
          </View>
        </Pressable>
      </PointAnchor>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  anchor: { zIndex: 1 },
  button: { flex: 1, maxWidth: 200, padding: spacing.xxs },
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm - 1,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.grid,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: tones.live.text },
  pressed: { opacity: opacities.pressed },
}));
