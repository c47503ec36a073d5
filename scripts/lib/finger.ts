import { setTimeout as pause } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';

const STEPS = 8;
const TAP_MS = 40;
/** From a row's top left corner to the middle of its drag handle. */
const HANDLE = { x: 24, y: 28 };

/**
 * Waits until the app takes touches again and no control looks pressed. Playwright's own `tap` and
 * `click` wait by themselves; raw touches, pictures and checks of contrast need this.
 */
export async function settled(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const controls = document.querySelectorAll('[tabindex="0"][role]');
    return (
      !document.querySelector('[data-testid=touch-cover]') &&
      [...controls].every((control) => getComputedStyle(control).opacity === '1')
    );
  });
}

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

type LetGo = () => Promise<void>;

/** Puts a finger down, and slides it in steps. `afterTouch` sets the pace. */
export async function slideFinger(
  page: Page,
  from: { x: number; y: number },
  by: { x: number; y: number },
  afterTouch?: () => Promise<void>,
): Promise<LetGo> {
  await settled(page);
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: from.x + (by.x * step) / STEPS, y: from.y + (by.y * step) / STEPS }],
    });
    await afterTouch?.();
  }
  return async () => {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
}

/** Touches a row's handle and pulls it up or down. */
export async function pullRow(row: Locator, distance: number): Promise<LetGo> {
  const page = row.page();
  await rowsAtRest(page);
  const { x, y } = (await row.boundingBox())!;
  // The list follows the finger frame by frame, however slow the frames are.
  return slideFinger(page, { x: x + HANDLE.x, y: y + HANDLE.y }, { x: 0, y: distance }, () =>
    page.evaluate(async () => {
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    }),
  );
}

/** Two raw taps on one spot, `apartMs` from touch to touch. The second may rest for `restMs`. */
export async function doubleTap(target: Locator, apartMs: number, restMs = TAP_MS): Promise<void> {
  const page = target.page();
  await settled(page);
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const devTools = await page.context().newCDPSession(page);
  // A thumb does not wait for a busy page to answer.
  await Promise.all(
    [0, TAP_MS, apartMs, apartMs + restMs].map(async (atMs, turn) => {
      await pause(atMs);
      await devTools.send(
        'Input.dispatchTouchEvent',
        turn % 2 ? { type: 'touchEnd', touchPoints: [] } : { type: 'touchStart', touchPoints },
      );
    }),
  );
  await devTools.detach();
}
