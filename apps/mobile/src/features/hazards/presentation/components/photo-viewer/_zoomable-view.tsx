import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useLayoutSize } from '@/core/chart/use-layout-size';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offsetPx` so that the scaled content still covers its frame. */
function clampOffset(offsetPx: number, framePx: number, scale: number): number {
  'worklet';
  const maxOffsetPx = (framePx * (scale - 1)) / 2;
  return clamp(offsetPx, -maxOffsetPx, maxOffsetPx);
}

/** Pinch or double-tap to zoom, drag to pan. */
export function ZoomableView({ children }: PropsWithChildren): ReactNode {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
