import { act, renderHook } from '@testing-library/react-native';

import { panWindow } from './axis-window';
import { useChartAxis } from './use-chart-axis';

const options = {
  bounds: { start: 0, end: 1000 },
  initialWindow: { start: 0, end: 400 },
  minSpan: 1,
  pixels: { startPx: 0, endPx: 400 },
};

/** Drags by one pixel a frame, and lets React render between frames. */
async function dragAxis(frameCount) {
  const useAxis = jest.fn(() => useChartAxis(options));
  const { result } = await renderHook(useAxis);
  useAxis.mockClear();
  for (let frame = 0; frame < frameCount; frame++) {
    const { dragWindow, liveWindow } = result.current;
    await act(async () => {
      dragWindow(panWindow(liveWindow.get(), -1, options.pixels));
      await new Promise(setImmediate);
    });
  }
  return { axis: result.current, renderCount: useAxis.mock.calls.length };
}

test('a short drag moves the window without a render', async () => {
  const { axis, renderCount } = await dragAxis(60);
  expect(axis.liveWindow.get().start).toBeCloseTo(60);
  expect(renderCount).toBe(0);
});

test('a long drag renders once for each quarter of the window', async () => {
  expect((await dragAxis(250)).renderCount).toBe(2);
});
