import { join } from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import type { SignUpFields } from '@/core/accounts/account';
import build from './build';
import { launchOptions, PHONE, TABLET } from './lib/browser';
import { ROOT } from './lib/paths';
import { ensureSampleData } from './lib/sampleData';
import { startScratchServer } from './lib/scratchServer';

/** Long enough for a sheet to finish sliding, and for a new screen to take touches. */
const SETTLE_MS = 700;

type Role = Parameters<Page['getByRole']>[0];

/** Waits first, since Playwright scrolls the screen when it has to try a tap again. */
async function tap(page: Page, name: string, role: Role = 'button'): Promise<void> {
  const control = page.getByRole(role, { name, exact: true });
  await control.waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await control.tap();
}

async function capture(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(ROOT, 'docs', 'images', `${name}.png`) });
}

async function openLeague(browser: Browser, url: string, owner: SignUpFields): Promise<Page> {
  const page = await browser.newPage({ viewport: PHONE, hasTouch: true, deviceScaleFactor: 1.5 });
  await page.goto(url);
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await tap(page, 'Sign in');
  await tap(page, 'Sample Baseball League');
  return page;
}

async function captureEditor(page: Page): Promise<void> {
  await tap(page, 'New tryout');
  await tap(page, 'Baseball', 'radio');
  await capture(page, 'editor');
  await tap(page, '1–5 by halves', 'radio');
  await page.getByRole('heading', { name: 'Rating scale' }).evaluate((node) => {
    node.style.scrollMarginTop = '16px';
    node.scrollIntoView();
  });
  await capture(page, 'scale');
  await tap(page, 'Back');
  await tap(page, 'Discard');
}

async function captureResults(page: Page): Promise<void> {
  await tap(page, 'Finished sample');
  await page.getByText('1st', { exact: true }).first().waitFor();
  await capture(page, 'results');
  await tap(page, 'Back');
}

async function captureScoring(page: Page): Promise<void> {
  await tap(page, 'Sample tryout');
  await page.getByText('Works offline').waitFor();
  await capture(page, 'tryout');

  await tap(page, 'Ava Bullpen');
  await page.context().setOffline(true);
  await tap(page, 'Power: 3', 'checkbox');
  await tap(page, 'Next athlete: #2 Ben Curveball');
  for (const chip of ['Contact: 4', 'Power: 4']) await tap(page, chip, 'checkbox');
  await tap(page, 'Sprint 40m, attempt 1: empty');
  for (const key of ['7', 'Decimal point', '4', '2']) await tap(page, key);
  await capture(page, 'measure');
  await tap(page, 'Done');
  await capture(page, 'scoring');

  await tap(page, 'Jump by bib');
  await tap(page, '1');
  await capture(page, 'jump');
  await tap(page, 'Close');

  await page.setViewportSize(TABLET);
  await capture(page, 'tablet');
  await page.setViewportSize(PHONE);
  await tap(page, 'By skill', 'tab');
  await tap(page, 'Change skill: Contact');
  await tap(page, 'Power', 'radio');
  await capture(page, 'by-skill');
}

/** Redraws the pictures in docs/images from the sample league, on a server of its own. */
export default async function screenshots(): Promise<void> {
  await build();
  const server = await startScratchServer();
  try {
    const { owner } = await ensureSampleData(server.url, server.dataDir);
    const browser = await chromium.launch(launchOptions());
    try {
      const page = await openLeague(browser, server.url, owner);
      await captureEditor(page);
      await captureResults(page);
      await captureScoring(page);
    } finally {
      await browser.close();
    }
  } finally {
    await server.stop();
  }
}
