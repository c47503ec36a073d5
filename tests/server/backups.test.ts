import fs from 'node:fs/promises';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import timers from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { mongo } from 'mongoose';
import { bundleServer } from '@/scripts/lib/serverBundle';
import { dataCollections, restoreClaim } from '@/server/backup/claims';
import { writeBackup } from '@/server/backup/file';
import { HOUR_MS, hourlyBackup, keepBackup } from '@/server/backup/folder';
import { checkBackup, restoreBackup } from '@/server/backup/restore';
import { saved } from '@/tests/formats/saved';
import { command } from '@/tests/process/copies';
import { eventually } from '@/tests/support/eventually';
import { startTestServer } from '@/tests/support/server';

let dataDir: string, file: string, mongoUri: string, db: mongo.Db;

beforeEach(async () => {
  dataDir = mkdtempSync(join(tmpdir(), 'tryout-backups-'));
  file = join(dataDir, 'backup.gz');
  mkdirSync(join(dataDir, 'backups'));
  mongoUri = await saved('v2').loadDatabase();
  db = new mongo.MongoClient(mongoUri, { w: 'majority' }).db();
  // The saved sign-ins have expired, and MongoDB would sweep them in mid-test.
  await db.collection('sessions').deleteMany();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await db.client.close();
  rmSync(dataDir, { recursive: true });
});

const backups = () => readdirSync(join(dataDir, 'backups')).sort();
const change = (displayName: string) =>
  db.collection('users').updateMany({}, { $set: { displayName } });
const serve = () => startTestServer({ mongoUri, dataDir });
const leaveFree = (bytes: () => number) =>
  jest.spyOn(fs, 'statfs').mockImplementation(async () => ({ bavail: bytes(), bsize: 1 }));

async function contents() {
  const collections = await dataCollections(db);
  return (await Promise.all(collections.map((one) => one.find().sort('_id').toArray()))).flat();
}

test('a restore gives back every document as it was, and what it replaced can be restored', async () => {
  await change('Peña \u2028 "🏃" \r\n');
  const morning = await contents();
  await writeBackup(db, file);
  await db.collection('users').insertOne({ _id: 'later', createdAt: new Date() });
  const evening = await contents();

  const kept = await restoreBackup(db, file, dataDir);
  expect(await contents()).toEqual(morning);
  await restoreBackup(db, kept, dataDir);
  expect(await contents()).toEqual(evening);
});

test('a backup leaves out what is written while it reads', async () => {
  const { find } = mongo.Collection.prototype;
  const before = await contents();
  jest.spyOn(mongo.Collection.prototype, 'find').mockImplementation(function (...call) {
    if (this.collectionName !== 'users') return find.apply(this, call);
    const read = () => find.apply(this, call);
    return (async function* () {
      await change('Later');
      yield* read();
    })();
  });
  await writeBackup(db, file);
  jest.restoreAllMocks();
  await restoreBackup(db, file, dataDir);
  expect(await contents()).toEqual(before);
});

test('a file that is cut short or changed anywhere is refused, and so is a newer one', async () => {
  await writeBackup(db, file);
  await checkBackup(file);
  const whole = readFileSync(file);
  const places = [0, 20, 500, whole.length >> 1, whole.length - 8, whole.length - 1];
  for (const at of places) {
    for (const damaged of [whole.subarray(0, at), whole.with(at, whole[at] ^ 1)]) {
      writeFileSync(file, damaged);
      await expect(checkBackup(file)).rejects.toThrow(/is damaged|holds no data/);
    }
  }
  const text = gunzipSync(whole).toString();
  writeFileSync(file, gzipSync(text.replace('"formatVersion":2', '"formatVersion":99')));
  await expect(checkBackup(file)).rejects.toThrow('newer release');
});

test('a restore that dies at any write keeps servers out, and loses neither state', async () => {
  const morning = await contents();
  await writeBackup(db, file);
  await change('Evening');
  const evening = await contents();

  let deaths = 0;
  for (; ; deaths++) {
    let writes = deaths;
    for (const name of ['insertOne', 'insertMany', 'deleteOne', 'deleteMany']) {
      const write = mongo.Collection.prototype[name];
      jest.spyOn(mongo.Collection.prototype, name).mockImplementation(async function (...call) {
        if (writes-- <= 0) throw new Error('Killed');
        return write.apply(this, call);
      });
    }
    const ending = await restoreBackup(db, file, dataDir).catch(({ message }) => message);
    jest.restoreAllMocks();
    if (ending !== 'Killed') break;
    if (await restoreClaim.read(db)) {
      await expect(serve()).rejects.toThrow('has not finished');
      await expect(hourlyBackup(db, dataDir)).rejects.toThrow('has not finished');
    } else expect(await contents()).toEqual(evening);

    const kept = await restoreBackup(db, file, dataDir);
    expect(await contents()).toEqual(morning);
    await restoreBackup(db, kept, dataDir);
    expect(await contents()).toEqual(evening);
  }
  expect(deaths).toBeGreaterThan(8);
});

test('kill -9 leaves no half of a backup under its name, and a restore can be run again', async () => {
  await bundleServer();
  const filler = Array.from({ length: 10_000 }, (_, at) => ({ _id: `filler ${at}` }));
  await db.collection('leaguerows').insertMany(filler);
  const before = await contents();
  const run = (words: string) => command(dataDir, words, { MONGODB_URI: mongoUri, DATA_DIR: '.' });
  async function killWhen(words: string, isTime: () => unknown) {
    const running = run(words);
    while (running.child.exitCode === null && !(await isTime())) await timers.setTimeout(1);
    running.child.kill('SIGKILL');
    await running.catch((error) => expect(error.signal).toBe('SIGKILL'));
  }

  await killWhen('backup backup.gz', () => readdirSync(dataDir).length > 1);
  if (!existsSync(file)) await run('backup backup.gz');
  await killWhen('restore backup.gz', () => restoreClaim.read(db));
  await run('restore backup.gz');
  expect(await contents()).toEqual(before);
}, 120_000);

test('a restore is refused while a server runs, and soon allowed after one is killed', async () => {
  await writeBackup(db, file);
  const server = await serve();
  const refusal = await restoreBackup(db, file, dataDir).catch(({ message }) => message);
  await server.close();
  expect(refusal).toContain('A server is running');

  await db.collection('claims').insertOne({ renewedAt: new Date(Date.now() - 21_000) });
  await expect(restoreBackup(db, file, dataDir)).resolves.toContain('before-restore');
});

test('a restore leaves the database of another program alone', async () => {
  await writeBackup(db, file);
  await db.dropDatabase();
  await db.collection('orders').insertOne({ _id: 'first' });
  await expect(restoreBackup(db, file, dataDir)).rejects.toThrow('another program');
  expect(await contents()).toEqual([{ _id: 'first' }]);
});

test('a backup from format 1 replaces later data, and is migrated at the next start', async () => {
  const old = new mongo.MongoClient(await saved('v1').loadDatabase());
  await writeBackup(old.db(), file).finally(() => old.close());
  await (await serve()).close();
  await checkBackup(file);
  await restoreBackup(db, file, dataDir);
  await (await serve()).close();
  const { users } = saved('v1').database;
  expect(await db.collection('users').distinct('_id')).toEqual(users.map(({ _id }) => _id).sort());
  const installation = await db.collection('installations').findOne();
  expect([installation.formatVersion, installation.migratingFrom]).toEqual([3, undefined]);
  expect(await db.collection('leaguerows').countDocuments({ origins: { $exists: true } })).toBe(0);
});

test('data is backed up before it is migrated, once, or is left as it is', async () => {
  const before = await contents();
  leaveFree(() => 1e9);
  await expect(serve()).rejects.toThrow('under 1 GB free');
  expect([await contents(), backups()]).toEqual([before, []]);
  jest.restoreAllMocks();

  await (await serve()).close();
  await (await serve()).close();
  expect(backups()).toEqual([expect.stringMatching(/before-migration\.gz$/)]);
  await restoreBackup(db, join(dataDir, 'backups', backups()[0]), dataDir);
  expect(await contents()).toEqual(before);
});

test('a running server backs up after five minutes, and then every hour', async () => {
  const [sleep, pauses] = [timers.setTimeout, []];
  jest.spyOn(timers, 'setTimeout').mockImplementation((ms, ...rest) => {
    if (ms >= 60_000) pauses.push(ms);
    return sleep(ms >= 60_000 && pauses.length === 1 ? 1 : ms, ...rest);
  });
  await db.dropDatabase();
  const server = await serve();
  await eventually(() => expect(pauses).toEqual([300_000, HOUR_MS])).finally(server.close);
  expect(backups()).toEqual([expect.stringMatching(/hourly\.gz$/)]);
});

test('a start that keeps failing before its migration leaves one backup', async () => {
  await keepBackup(db, dataDir, 'before-migration');
  await timers.setTimeout(2);
  const last = await keepBackup(db, dataDir, 'before-migration');
  expect(backups().map((name) => join(dataDir, 'backups', name))).toEqual([last]);
});

describe('hourly backups', () => {
  const START = Date.parse('2030-03-01T00:30:00Z');
  const setHour = (hour: number) => jest.spyOn(Date, 'now').mockReturnValue(START + hour * HOUR_MS);
  function leave(hour: number, ending = 'hourly.gz') {
    const time = new Date(START + hour * HOUR_MS).toISOString().replaceAll(':', '');
    writeFileSync(join(dataDir, 'backups', `${time}-${ending}`), 'x'.repeat(10_000));
    return `${time}-${ending}`;
  }

  test('are added only after a change, and none outlives 30 days', async () => {
    const counts = [];
    for (const hour of [0, 1, 2, 3, 40 * 24]) {
      setHour(hour);
      if (hour === 2) await change('Changed');
      await hourlyBackup(db, dataDir);
      counts.push(backups().length);
    }
    expect(counts).toEqual([1, 1, 2, 2, 1]);
    expect(backups()).toEqual(['2030-04-10T003000.000Z-hourly.gz']);
  });

  test('still hold what a slip destroyed 29 days ago, after months with no change', async () => {
    const before = await contents();
    const slip = 100 * 24 + 12;
    for (const hour of [0, slip - 1, slip, slip + 1, slip + 2, slip + 29 * 24]) {
      setHour(hour);
      if (hour === slip) await db.collection('leaguerows').deleteMany();
      if (hour === slip + 2) await change('Changed');
      await hourlyBackup(db, dataDir);
    }
    await restoreBackup(db, join(dataDir, 'backups', backups()[0]), dataDir);
    expect(await contents()).toEqual(before);
  });

  test('are thinned to one a day after two days, and other files stay', async () => {
    for (let hour = -35 * 24; hour < 0; hour++) leave(hour);
    const stays = [leave(-100.5, 'before-restore.gz'), leave(-800, 'hourly.gz.mine')];
    const goes = [leave(-800.5, 'before-upgrade.gz'), leave(-2, 'hourly.gz.1234.part')];
    setHour(0);
    await hourlyBackup(db, dataDir);

    const onDay = (day: string) => backups().filter((name) => name.startsWith(day)).length;
    const days = ['2030-02-28', '2030-02-10', '2030-01-30', '2030-01-29'];
    expect(days.map(onDay)).toEqual([24, 1, 1, 0]);
    expect(backups()).toEqual(expect.arrayContaining(stays));
    expect(backups().filter((name) => goes.includes(name))).toEqual([]);
  });

  test('give way, oldest first, on a full disk, and the newest never does', async () => {
    const [oldest, , , newest] = [-4, -3, -2, -1].map((hour) => leave(hour));
    setHour(0);
    leaveFree(() => 1e9 + 50_000 - backups().length * 10_000);
    await hourlyBackup(db, dataDir);
    expect([backups().includes(oldest), backups().at(-2)]).toEqual([false, newest]);
    const last = backups().at(-1);

    setHour(1);
    leaveFree(() => 1e9);
    await expect(hourlyBackup(db, dataDir)).rejects.toThrow('under 1 GB free');
    expect(backups()).toEqual([last]);
  });
});
