import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { DIST, ROOT, SERVER_BUNDLE } from './paths';

/** Takes a few milliseconds, so it is never checked for staleness. */
export async function bundleServer(): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/index.ts'],
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20.19',
    write: false,
  });
  // Renamed into place, since another copy may be loading the bundle right now.
  const draft = `${SERVER_BUNDLE}.${randomUUID()}`;
  await mkdir(DIST, { recursive: true });
  await writeFile(
    draft,
    outputFiles.map((file) => file.text),
    { mode: 0o755 },
  );
  await rename(draft, SERVER_BUNDLE);
}
