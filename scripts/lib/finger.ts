import type { Locator, Page } from '@playwright/test';

const STEPS = 8;
/** From a row's top left corner to the middle of its drag handle. */
const HANDLE = { x: 24, y: 28 };

/**
 * A sortable list places its rows some frames after they change, and ignores a drag until 100 ms
 * after that. Playwright's own wait, for two still frames, ends too early.
 */
export async function rowsAtRest(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let [before, frames, since] = ['', 0, 0];
    while (frames < 12 || performance.now() - since < 250) {
      await new Promise(requestAnimationFrame);
      const rows = [...document.querySelectorAll('[role=group]')];
      const places = JSON.stringify(rows.map((row) => row.getBoundingClientRect()));
      if (places === before) frames += 1;
      else [before, frames, since] = [places, 0, performance.now()];
    }
  });
}

/** Touches a row's handle and pulls it up or down. Resolves to a function that lets go. */
export async function pullRow(row: Locator, distance: number): Promise<() => Promise<void>> {
  const page = row.page();
  await rowsAtRest(page);
  const box = (await row.boundingBox())!;
  const devTools = await page.context().newCDPSession(page);

  async function touch(type: 'touchStart' | 'touchMove', pulled: number): Promise<void> {
    const point = { x: box.x + HANDLE.x, y: box.y + HANDLE.y + pulled };
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
    // The list follows the finger frame by frame, however slow the frames are.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    });
  }

  await touch('touchStart', 0);
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', (distance * step) / STEPS);
  return async () => {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}
