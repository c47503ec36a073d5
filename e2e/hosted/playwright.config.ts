import { defineConfig } from '@playwright/test';
import config from '../../playwright.config';

/** Run by scripts/checkInstall.ts, which names an install of the package in INSTALLED_IN. */
export default defineConfig({
  ...config,
  testDir: '.',
  testMatch: '*.hosted.ts',
  globalSetup: undefined,
  outputDir: '../../build/hosted-results',
  workers: 1,
  timeout: 240_000,
});
