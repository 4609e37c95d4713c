import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** What axe finds serious or critical on the page as it stands, one line for each element. */
async function findAccessFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Looks again until it passes, as text that is still fading in has too little contrast. */
export async function expectAccessible(page) {
  await expect.poll(() => findAccessFaults(page)).toEqual([]);
}
