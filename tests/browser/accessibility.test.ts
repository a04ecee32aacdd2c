import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { testEachScreen } from '../support/screens/test-each-screen.ts';

const FAILING_IMPACTS = ['serious', 'critical'];

testEachScreen('has no serious axe violation', async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(
    violations
      .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
  ).toEqual([]);
});
