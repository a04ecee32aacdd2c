import { screen } from '@testing-library/react-native';

import { AppText } from '@/core/components/app-text';

import { launchApp } from '../../support/app/launch-app.tsx';
import { setUpTestServer } from '../../support/app/set-up-test-server.ts';
import { createTestLine } from '../../support/test-line.ts';
import { connectTestTerminal } from '../../support/test-terminal.ts';

// Every part of the diagram shows text, so the rendered texts identify what rendered.
jest.mock('@/core/components/app-text', () => ({
  AppText: jest.fn(jest.requireActual('@/core/components/app-text').AppText),
}));

const server = setUpTestServer();
let dispatcher;
const terminals = [];

beforeAll(async () => {
  const testLine = await createTestLine(server, { tunnels: [] });
  dispatcher = testLine.dispatcher;
  for (let index = 0; index < 50; index++) {
    terminals.push(
      await connectTestTerminal(server, testLine.line, String(57_000 + index))
    );
    await terminals[index].sendFix(1 + index * 0.5, -1);
  }
});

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
