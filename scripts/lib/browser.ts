import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** Chromium without its windows and menus, which it would build anew for every test. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

/** The Chromium that CHROMIUM_PATH names or PATH holds. Without one, Playwright uses its own. */
export function findChromium(names: string[] = NAMES): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH || candidates.find(existsSync);
}

/** For `chromium.launch()`. The flags keep the browser from calling anyone but our server. */
export function launchOptions(): { executablePath?: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
