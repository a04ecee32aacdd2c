/** An interval of axis values, such as km or epoch milliseconds. */
export type AxisWindow = { readonly start: number; readonly end: number };

/** Where the window's ends are drawn. `startPx > endPx` on an axis that runs upwards. */
export interface PixelRange {
  readonly startPx: number;
  readonly endPx: number;
}

export interface AxisLimits {
  readonly bounds: AxisWindow;
  readonly minSpan: number;
}

// These functions are worklets: gestures call them on the UI thread.

export function getSpan({ start, end }: AxisWindow): number {
  'worklet';
  return end - start;
}

export function toPixel(
  value: number,
  window: AxisWindow,
  { startPx, endPx }: PixelRange
): number {
  'worklet';
  return (
    startPx + ((value - window.start) / getSpan(window)) * (endPx - startPx)
  );
}

export function toAxisValue(
  pixel: number,
  window: AxisWindow,
  { startPx, endPx }: PixelRange
): number {
  'worklet';
  return (
    window.start + ((pixel - startPx) / (endPx - startPx)) * getSpan(window)
  );
}

export function centerWindow(center: number, span: number): AxisWindow {
  'worklet';
  return { start: center - span / 2, end: center + span / 2 };
}

function clampSpan(span: number, { bounds, minSpan }: AxisLimits): number {
  'worklet';
  return Math.min(Math.max(span, minSpan), getSpan(bounds));
}

export function clampWindow(
  window: AxisWindow,
  limits: AxisLimits
): AxisWindow {
  'worklet';
  const span = clampSpan(getSpan(window), limits);
  const centeredStart = (window.start + window.end - span) / 2;
  const start = Math.min(
    Math.max(centeredStart, limits.bounds.start),
    limits.bounds.end - span
  );
  return { start, end: start + span };
}

/** Moves the content by `distancePx`. */
export function panWindow(
  window: AxisWindow,
  distancePx: number,
  pixels: PixelRange
): AxisWindow {
  'worklet';
  const start = toAxisValue(pixels.startPx - distancePx, window, pixels);
  return { start, end: start + getSpan(window) };
}

/** Magnifies by `factor`; the value `focus` stays at its pixel. */
export function zoomWindow(
  window: AxisWindow,
  { factor, focus }: { factor: number; focus: number },
  limits: AxisLimits
): AxisWindow {
  'worklet';
  const span = clampSpan(getSpan(window) / factor, limits);
  const start = focus - ((focus - window.start) * span) / getSpan(window);
  return { start, end: start + span };
}
