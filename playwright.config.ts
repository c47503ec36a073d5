import { defineConfig } from '@playwright/test';
import { findChromium, HEADLESS_SHELL, launchOptions, PHONE } from './scripts/lib/browser';
import { CORES } from './scripts/lib/run';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/serverSetup.ts',
  fullyParallel: true,
  workers: CORES,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: [['list'], [require.resolve('./e2e/support/lastWords.ts')]],
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // Workers read this file again, by which time the global set-up has started the server.
    baseURL: process.env.E2E_URL,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // e2e/support/link.ts sends the header that this switches on.
      args: [...launchOptions().args, '--enable-blink-features=CacheStorageCodeCacheHint'],
      executablePath: findChromium([HEADLESS_SHELL]) ?? findChromium(),
    },
  },
});
