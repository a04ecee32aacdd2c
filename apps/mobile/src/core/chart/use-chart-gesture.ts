import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { panWindow, toAxisValue, zoomWindow } from './axis-window';
import type { ChartAxis } from './use-chart-axis';

/** A released drag continues as far as its velocity would carry it in this time. */
const MOMENTUM_SECONDS = 0.12;
const PAN_THRESHOLD_PX = 10;

interface ChartGestureOptions {
  readonly x?: ChartAxis;
  readonly y?: ChartAxis;
  readonly onPanStart?: () => void;
}

function panAxis(axis: ChartAxis | undefined, distancePx: number): void {
  'worklet';
  axis?.dragWindow(panWindow(axis.liveWindow.get(), distancePx, axis.pixels));
}

function zoomAxis(
  axis: ChartAxis | undefined,
  factor: number,
  focusPx: number
): void {
  'worklet';
  if (!axis) return;
  const window = axis.liveWindow.get();
  const focus = toAxisValue(focusPx, window, axis.pixels);
  axis.dragWindow(zoomWindow(window, { factor, focus }, axis.limits));
}

function releaseAxis(
  axis: ChartAxis | undefined,
  velocityPxPerSecond: number
): void {
  'worklet';
  if (!axis) return;
  scheduleOnRN(
    axis.showWindow,
    panWindow(
      axis.liveWindow.get(),
      velocityPxPerSecond * MOMENTUM_SECONDS,
      axis.pixels
    )
  );
}

/** Drag and pinch for a `GestureDetector`. Without `y`, a vertical drag scrolls the page. */
export function useChartGesture({
  x,
  y,
  onPanStart,
}: ChartGestureOptions): ComposedGesture {
  const panGesture = usePanGesture({
    averageTouches: true,
    activeOffsetX: y ? undefined : [-PAN_THRESHOLD_PX, PAN_THRESHOLD_PX],
    onActivate: () => {
      'worklet';
      if (onPanStart) scheduleOnRN(onPanStart);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      panAxis(x, changeX);
      panAxis(y, changeY);
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      releaseAxis(x, velocityX);
      releaseAxis(y, velocityY);
    },
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomAxis(x, scaleChange, focalX);
      zoomAxis(y, scaleChange, focalY);
    },
    onDeactivate: () => {
      'worklet';
      releaseAxis(x, 0);
      releaseAxis(y, 0);
    },
  });
  return useSimultaneousGestures(panGesture, pinchGesture);
}
