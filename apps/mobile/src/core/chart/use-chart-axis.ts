import { useState } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type AxisLimits,
  type AxisWindow,
  centerWindow,
  clampWindow,
  getSpan,
  type PixelRange,
} from './axis-window';

/** A gesture renders again only after an end of the window has moved by this fraction of its span. */
const RENDER_THRESHOLD_RATIO = 0.25;
const TRANSITION = { duration: 250, easing: Easing.out(Easing.cubic) };

interface ChartAxisOptions extends AxisLimits {
  readonly pixels: PixelRange;
  readonly initialWindow?: AxisWindow;
}

export interface ChartAxis {
  readonly pixels: PixelRange;
  readonly limits: AxisLimits;
  /** The window that React has rendered. It trails `liveWindow` during a gesture. */
  readonly window: AxisWindow;
  /** The window of the current frame, for animated styles. */
  readonly liveWindow: SharedValue<AxisWindow>;
  /** A worklet that applies one frame of a gesture. */
  readonly dragWindow: (window: AxisWindow) => void;
  /** Animates to `window`. */
  readonly showWindow: (window: AxisWindow) => void;
  readonly zoomCenter: (factor: number) => void;
}

/** One axis that can be panned and zoomed without a React render for each frame. */
export function useChartAxis({
  pixels,
  initialWindow,
  ...limits
}: ChartAxisOptions): ChartAxis {
  const [window, setWindow] = useState(() =>
    clampWindow(initialWindow ?? limits.bounds, limits)
  );
  const liveWindow = useSharedValue(window);
  const renderedWindow = useSharedValue(window);

  const dragWindow = (requested: AxisWindow): void => {
    'worklet';
    const next = clampWindow(requested, limits);
    const rendered = renderedWindow.get();
    liveWindow.set(next);
    const distance = Math.max(
      Math.abs(next.start - rendered.start),
      Math.abs(next.end - rendered.end)
    );
    if (distance < getSpan(rendered) * RENDER_THRESHOLD_RATIO) return;
    renderedWindow.set(next);
    scheduleOnRN(setWindow, next);
  };

  const showWindow = (requested: AxisWindow): void => {
    const next = clampWindow(requested, limits);
    liveWindow.set(withTiming(next, TRANSITION));
    renderedWindow.set(next);
    setWindow(next);
  };

  const zoomCenter = (factor: number): void =>
    showWindow(
      centerWindow((window.start + window.end) / 2, getSpan(window) / factor)
    );

  return {
    pixels,
    limits,
    window,
    liveWindow,
    dragWindow,
    showWindow,
    zoomCenter,
  };
}
