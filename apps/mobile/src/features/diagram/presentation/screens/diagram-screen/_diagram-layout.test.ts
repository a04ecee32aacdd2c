import { createDiagramLayout } from './_diagram-layout';

const INSETS = { top: 62, right: 0, bottom: 0, left: 0 };

test('chainage runs upwards in the space above a keyboard', () => {
  const { pixels } = createDiagramLayout(
    { width: 360, height: 200 },
    INSETS,
    false
  );

  expect(pixels.startPx).toBeGreaterThan(pixels.endPx);
});
