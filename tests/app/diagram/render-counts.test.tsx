import { screen } from '@testing-library/react-native';

import { AppText } from '@/core/components/app-text';

import { launchApp } from '../../support/app/launch-app.tsx';
import { createTestLine } from '../../support/test-line.ts';
import { startTestServer } from '../../support/test-server.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

// Every part of the diagram shows text, so the rendered texts identify what rendered.
jest.mock('@/core/components/app-text', () => ({
  AppText: jest.fn(jest.requireActual('@/core/components/app-text').AppText),
}));

let server;
let dispatcher;
const terminals = [];

beforeAll(async () => {
  server = await startTestServer();
  const testLine = await createTestLine(server, { tunnels: [] });
  dispatcher = testLine.dispatcher;
  for (let index = 0; index < 50; index++) {
    terminals.push(
      await connectTestTerminal(server, testLine.line, String(57_000 + index))
    );
    await terminals[index].sendFix(1 + index * 0.5, -1);
  }
});
afterAll(() => server.stop());

beforeEach(async () => {
  await launchApp(server, dispatcher, { location: '/diagram' });
  await screen.findByText('Live');
  // Lets the navigator finish its first renders.
  await terminals[49].sendFix(25.51);
  await screen.findAllByText('57049 · K25+510');
  AppText.mockClear();
});

function listRenderedTexts() {
  return AppText.mock.calls.map(([{ children }]) => children);
}

test('a position update among 50 trains renders only that train', async () => {
  await terminals[0].sendFix(0.99);
  await screen.findAllByText('57000 · K0+990');
  expect(new Set(listRenderedTexts())).toEqual(
    new Set(['57000 · K0+990', '▼ 36\u00a0km/h · +4‰'])
  );
});
