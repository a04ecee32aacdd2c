import type { ChainageRange } from '@railhead/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { toPixel } from '@/core/chart/axis-window';

import { useDiagramScale } from './diagram-scale';
import type { Lane } from './lanes';

/** A range is cut off this far outside the window, so that zooming never creates a huge surface. */
const MAX_OVERFLOW_PX = 500;

interface AnchorProps extends PropsWithChildren {
  readonly lane: Lane;
  readonly style?: StyleProp<ViewStyle>;
}

function getLaneStyle(
  { offsetPx, sizePx }: Lane,
  isVertical: boolean
): ViewStyle {
  return isVertical
    ? { left: offsetPx, width: sizePx }
    : { top: offsetPx, height: sizePx };
}

interface PointAnchorProps extends AnchorProps {
  readonly km: number;
  /** The extent along the chainage axis. */
  readonly sizePx: number;
  readonly shiftPx?: number;
}

/** A box of fixed size, centred on `km`, that follows gestures on the UI thread. */
export function PointAnchor({
  km,
  sizePx,
  shiftPx = 0,
  lane,
  style,
  children,
}: PointAnchorProps): ReactNode {
  const {
    liveWindow,
    pixels,
    lanes: { isVertical },
  } = useDiagramScale();
  const animatedStyle = useAnimatedStyle(() => {
    const offsetPx =
      toPixel(km, liveWindow.get(), pixels) + shiftPx - sizePx / 2;
    return {
      transform: [
        { translateX: isVertical ? 0 : offsetPx },
        { translateY: isVertical ? offsetPx : 0 },
      ],
    };
  });
  const sizeStyle = isVertical ? { height: sizePx } : { width: sizePx };
  return (
    <Animated.View
      style={[
        styles.anchor,
        getLaneStyle(lane, isVertical),
        sizeStyle,
        style,
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface RangeAnchorProps extends AnchorProps {
  readonly range: ChainageRange;
  readonly minSizePx?: number;
}

/** A box that covers `range` and follows gestures on the UI thread. */
export function RangeAnchor({
  range: { fromKm, toKm },
  minSizePx = 1,
  lane,
  style,
  children,
}: RangeAnchorProps): ReactNode {
  const {
    liveWindow,
    pixels,
    lanes: { isVertical },
  } = useDiagramScale();
  const maxPx = Math.max(pixels.startPx, pixels.endPx) + MAX_OVERFLOW_PX;
  const animatedStyle = useAnimatedStyle(() => {
    const fromPx = clamp(
      toPixel(fromKm, liveWindow.get(), pixels),
      -MAX_OVERFLOW_PX,
      maxPx
    );
    const toPx = clamp(
      toPixel(toKm, liveWindow.get(), pixels),
      -MAX_OVERFLOW_PX,
      maxPx
    );
    const sizePx = Math.max(Math.abs(toPx - fromPx), minSizePx);
    const offsetPx = (fromPx + toPx - sizePx) / 2;
    return isVertical
      ? { height: sizePx, transform: [{ translateY: offsetPx }] }
      : { width: sizePx, transform: [{ translateX: offsetPx }] };
  });
  return (
    <Animated.View
      style={[
        styles.anchor,
        getLaneStyle(lane, isVertical),
        style,
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: 0,
    left: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
