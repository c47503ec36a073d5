import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { settled } from '@/scripts/lib/finger';

/** Fails if axe finds a serious or critical fault in the page, once it has settled. */
export async function expectAccessible(page: Page) {
  await settled(page);
  // Otherwise axe describes every element that passes, and opens a second page to gather frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(faults).toEqual([]);
}
