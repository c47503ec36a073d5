import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { hasLetters, LATIN, webFontPaths } from '@/device/webFonts';
import { SCRATCH } from './paths';

const CACHE = join(SCRATCH, 'web-cache');
const COMPRESSIBLE = /\.(js|html|ico|webmanifest)$/;
const LATIN_LETTERS = LATIN.flatMap(([from, to]) =>
  Array.from({ length: to - from + 1 }, (_, at) => String.fromCodePoint(from + at)),
).join('');

/** Writes what `make` makes of a file. The work is slow, so it is done once per content and recipe. */
async function derive(
  source: string,
  target: string,
  recipe: string,
  make: (bytes: Buffer) => Promise<Buffer>,
): Promise<void> {
  const bytes = await readFile(source);
  const cached = join(CACHE, createHash('sha256').update(recipe).update(bytes).digest('hex'));
  if (!existsSync(cached)) {
    // Renamed into place, since another build may be reading the cache.
    const draft = join(CACHE, randomUUID());
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, await make(bytes));
    await rename(draft, cached);
  }
  await copyFile(cached, target);
}

/** Puts a Brotli and a gzip copy beside each text file. Browsers take only gzip over plain http. */
export async function compressFiles(folder: string): Promise<void> {
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => join(folder, file))
      .flatMap((path) => [
        derive(path, `${path}.br`, 'brotli', promisify(brotliCompress)),
        derive(path, `${path}.gzip`, 'gzip', (bytes) => promisify(gzip)(bytes, { level: 9 })),
      ]),
  );
}

/** Replaces each font with WOFF2 files. */
export async function convertFonts(folder: string): Promise<void> {
  const { default: subsetFont } = await import('subset-font');
  const everyLetter = Array.from({ length: 0x10000 }, (_, at) => String.fromCharCode(at)).join('');
  for (const file of await readdir(folder, { recursive: true })) {
    if (!file.endsWith('.ttf')) continue;
    const write = (target: string, letters: string): Promise<void> =>
      derive(join(folder, file), join(folder, target), letters, (font) =>
        subsetFont(font, letters, { targetFormat: 'woff2' }),
      );
    const { whole, latin } = webFontPaths(file);
    await write(whole, everyLetter);
    if (hasLetters(file)) await write(latin, LATIN_LETTERS);
    await rm(join(folder, file));
  }
}
