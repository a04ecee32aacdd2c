import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { testEachScreen } from '../support/screens/test-each-screen.ts';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE_PX = 48;
const TARGET_SELECTOR =
  'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

async function listAxeViolations(page) {
  // Legacy mode skips a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listUndersizedTargets(page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (targets, minSizePx) =>
        targets
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSizePx
          )
          .map(({ ariaLabel, textContent }) => ariaLabel ?? textContent),
      MIN_TARGET_SIZE_PX
    );
}

testEachScreen('is accessible', async (page) => {
  expect({
    axeViolations: await listAxeViolations(page),
    undersizedTargets: await listUndersizedTargets(page),
  }).toEqual({ axeViolations: [], undersizedTargets: [] });
});
