import { join } from 'node:path';
import { chromium, type Browser, type Locator, type Page } from '@playwright/test';
import type { SignUpFields } from '@/core/account';
import build from './build';
import { launchOptions, PHONE, TABLET } from './lib/browser';
import { ROOT } from './lib/paths';
import { ensureSampleData } from './lib/sampleData';
import { startScratchServer } from './lib/scratchServer';

/** Long enough for a sheet to finish sliding. */
const SETTLE_MS = 700;

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });

async function capture(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(ROOT, 'docs', 'images', `${name}.png`) });
}

async function openLeague(browser: Browser, url: string, owner: SignUpFields): Promise<Page> {
  const page = await browser.newPage({ viewport: PHONE, hasTouch: true, deviceScaleFactor: 1.5 });
  await page.goto(url);
  await page.getByLabel('Email', { exact: true }).fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(owner.password);
  await button(page, 'Sign in').tap();
  await button(page, 'Sample Baseball League').tap();
  return page;
}

async function captureEditor(page: Page): Promise<void> {
  await button(page, 'New tryout').tap();
  await page.getByRole('radio', { name: 'Baseball', exact: true }).tap();
  await capture(page, 'editor');
  await page.getByRole('radio', { name: '1–5 by halves' }).tap();
  await page.getByLabel('High label').scrollIntoViewIfNeeded();
  await capture(page, 'scale');
  await button(page, 'Back').tap();
  await button(page, 'Discard').tap();
}

async function captureScoring(page: Page): Promise<void> {
  await button(page, 'Sample tryout').tap();
  await page.getByText('Ready to go offline').waitFor();
  await capture(page, 'tryout');

  await button(page, 'Ben Curveball').tap();
  await page.context().setOffline(true);
  for (const name of ['Sprint 40m: 4', 'Base running: 3', 'Contact: 5']) {
    await page.getByRole('checkbox', { name, exact: true }).tap();
  }
  await capture(page, 'scoring');

  await button(page, 'Jump by bib').tap();
  await button(page, '1').tap();
  await capture(page, 'jump');
  await button(page, 'Close').tap();

  await page.setViewportSize(TABLET);
  await capture(page, 'tablet');
  await page.setViewportSize(PHONE);
  await page.getByRole('tab', { name: 'By skill' }).tap();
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
      await captureScoring(page);
    } finally {
      await browser.close();
    }
  } finally {
    await server.stop();
  }
}
