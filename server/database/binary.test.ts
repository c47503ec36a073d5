import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MongoBinaryDownloadUrl } from 'mongodb-memory-server-core/lib/util/MongoBinaryDownloadUrl';
import { bundleServer } from '@/scripts/lib/serverBundle';
import { command } from '@/tests/process/copies';
import { findMongod } from './binary';
import { nearestArchive } from './platform';
import { startPrivateDatabase } from './privateDatabase';

let folder: string;
beforeAll(bundleServer);
beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'tryout-binary-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function script(name: string, text: string) {
  writeFileSync(join(folder, name), `#!/bin/sh\n${text}\n`, { mode: 0o755 });
  return join(folder, name);
}

test.each([
  ['ulimit -c 0; kill -ILL $$', /processor cannot run MongoDB, which needs AVX/],
  ['echo libcurl.so.4 is missing >&2; exit 127', /does not run: libcurl.so.4 is missing/],
])('a mongod that ends with `%s` is explained, and installed only once', async (text, reason) => {
  const broken = script('broken', text);
  script('micromamba', `echo once >> log; /bin/mkdir -p $5/bin; /bin/cp ${broken} $5/bin/mongod`);
  const backUp = () => command(folder, 'backup b.gz', { PATH: folder, XDG_CACHE_HOME: folder });
  mkdirSync(join(folder, 'data/mongodb'), { recursive: true });
  const record = { format: 1, mongodb: '8.0', password: '', lastRun: { port: 0, pid: 0 } };
  writeFileSync(join(folder, 'data/mongodb/database.json'), JSON.stringify(record));
  await expect(backUp()).rejects.toThrow(reason);
  await expect(backUp()).rejects.toThrow(reason);
  expect(readFileSync(join(folder, 'log'), 'utf8')).toBe('once\n');
});

test.each([
  ['linux', 'x64', 'debian', '11', 'linux-x86_64-ubuntu2004'],
  ['linux', 'x64', 'debian', '12', 'linux-x86_64-debian12'],
  ['linux', 'x64', 'debian', '13', 'linux-x86_64-debian12'],
  ['linux', 'arm64', 'debian', '12', 'linux-aarch64-ubuntu2204'],
  ['linux', 'arm64', 'ubuntu', '26.04', 'linux-aarch64-ubuntu2404'],
  ['win32', 'arm64', '', '', 'windows-x86_64'],
  ['darwin', 'arm64', '', '', 'macos-arm64'],
])('%s on %s, %s %s, asks for %s', async (platform, arch, id, release, archive) => {
  const own = { version: '8.0.23', platform, arch, os: { os: 'linux', dist: id, release } };
  const nearest = nearestArchive(platform, arch, { id, release: Number(release) });
  const name = await new MongoBinaryDownloadUrl({ ...own, ...nearest }).getArchiveName();
  expect(name).toMatch(`mongodb-${archive}-8.0.23.`);
});

test.each([
  ['x64', 'alpine', 3.2],
  ['x64', 'ubuntu', 18.04],
  ['arm', 'debian', 12],
])('nothing is asked for on %s %s %s', (arch, id, release) => {
  expect(() => nearestArchive('linux', arch, { id, release })).toThrow('MongoDB makes no build');
});

test('where a signal kills outright, as on Windows, MongoDB still stops cleanly', async () => {
  const mongod = await findMongod(process.env.MONGOD_PATH, () => {});
  const mongodPath = script('mongod-windows', `${mongod} "$@" & trap "kill -9 $!" TERM; wait $!`);
  const database = await startPrivateDatabase({ dataDir: folder, mongodPath });
  const { platform } = process;
  Object.defineProperty(process, 'platform', { value: 'win32' });
  await database
    .stop()
    .finally(() => Object.defineProperty(process, 'platform', { value: platform }));
  expect(readFileSync(join(folder, 'mongodb/files/mongod.lock'), 'utf8')).toBe('');
}, 120_000);
