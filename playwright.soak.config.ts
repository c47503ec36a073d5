import { defineConfig } from '@playwright/test';
import config from './playwright.config';

/** The slow browser tests, which `npm run soak` runs and `npm test` leaves out. */
export default defineConfig(config, { testMatch: '**/*.soak.ts', workers: 1, timeout: 300_000 });
