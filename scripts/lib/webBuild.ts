import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { report } from '@/server/command/report';
import { DIST, ROOT, SCRATCH, WEB_BUILD } from './paths';
import { runExpo } from './run';
import { writeServiceWorker } from './serviceWorker';
import { compressFiles, convertFonts } from './webAssets';

const INPUT_FOLDERS = [
  'app',
  'assets',
  'components',
  'constants',
  'context',
  'core',
  'device',
  'hooks',
  'plugins',
  'public',
  'sync',
  'worker',
];
const INPUT_FILES = [
  'index.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/lib/serviceWorker.ts',
  'scripts/lib/webAssets.ts',
  'scripts/lib/webBuild.ts',
];
/** app.config.ts reads these for phones. Without them, one web build suits every copy. */
const WITHOUT_PHONE_SETTINGS = { APP_VARIANT: '', PORT: '', SERVER_URL: '' };
const TEST_FILE = /\.test\.tsx?$/;
const STAMP = 'inputs-hash';

/** Makes dist/web match the source and the two settings built into it. */
export async function buildWebIfStale(): Promise<void> {
  const hash = await hashInputs();
  if ((await builtHash()) === hash) return;

  report('Building the web app');
  await Promise.all([SCRATCH, DIST].map((folder) => mkdir(folder, { recursive: true })));
  const staging = await mkdtemp(join(SCRATCH, 'web-'));
  try {
    const built = join(staging, 'new');
    await exportWeb(built);
    await writeFile(join(built, STAMP), hash);
    await publish(built, join(staging, 'old'), hash);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

/** Writes the production web build, with its service worker, to a new folder. */
export async function exportWeb(folder: string, env?: Record<string, string>): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    env: { ...process.env, ...WITHOUT_PHONE_SETTINGS, ...env },
    // Standard output stays free for `npm pack`, whose callers read it.
    stdio: ['ignore', 2, 2],
  });
  await convertFonts(folder);
  await writeServiceWorker(folder);
  await compressFiles(folder);
}

/** Swaps whole folders, so that a server never sees half a build. Another copy may get there first. */
async function publish(built: string, retired: string, hash: string): Promise<void> {
  if ((await builtHash()) === hash) return;
  await rename(WEB_BUILD, retired).catch(() => undefined);
  await rename(built, WEB_BUILD).catch(async (error: unknown) => {
    if ((await builtHash()) !== hash) throw error;
  });
}

function builtHash(): Promise<string | undefined> {
  return readFile(join(WEB_BUILD, STAMP), 'utf8').catch(() => undefined);
}

async function hashInputs(): Promise<string> {
  const { SENTRY_DSN, PRIVACY_POLICY_URL } = process.env;
  const hash = createHash('sha256').update([SENTRY_DSN, PRIVACY_POLICY_URL].join());
  const found = await Promise.all(INPUT_FOLDERS.map(filesUnder));
  for (const file of [...INPUT_FILES, ...found.flat()].sort()) {
    hash.update(`\0${file}\0`).update(await readFile(join(ROOT, file)));
  }
  return hash.digest('hex');
}

async function filesUnder(folder: string): Promise<string[]> {
  if (!existsSync(join(ROOT, folder))) return [];
  const entries = await readdir(join(ROOT, folder), { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && !TEST_FILE.test(entry.name))
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)));
}
