import type { Page } from '@playwright/test';

/** The gap above a sheet of full height, and its handle. */
const HIGHEST = 64;
const MOST_FRAMES = 60;

/**
 * A sheet whose content has changed stands still for a few frames, and then slides to fit it. No
 * person taps that soon, but Playwright would, and miss. So each action waits until the sheet fits.
 */
export async function waitForSheets(page: Page) {
  const content = page.getByTestId('sheet-content').last();
  const untilItFits = async ([highest, mostFrames]: number[]) => {
    for (let frame = 0; frame < mostFrames; frame++) {
      const inside = [...document.querySelectorAll('[data-testid=sheet-content]')].at(-1);
      if (!inside) return;
      const { height } = inside.getBoundingClientRect();
      const { top, bottom } = inside.parentElement!.parentElement!.getBoundingClientRect();
      const fits = Math.abs(top + height - innerHeight) < 1;
      const scrolls = top + height > innerHeight && top <= highest;
      if (Math.abs(bottom - innerHeight) < 1 && (fits || scrolls)) return;
      await new Promise(requestAnimationFrame);
    }
  };
  await page.addLocatorHandler(content, () => page.evaluate(untilItFits, [HIGHEST, MOST_FRAMES]), {
    noWaitAfter: true,
  });
}
