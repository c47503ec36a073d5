import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mongo } from 'mongoose';
import { enter } from '@/scripts/lib/apiCaller';
import { SERVER_BUNDLE } from '@/scripts/lib/paths';
import { isRunning } from '@/server/database/isRunning';
import { freshDatabaseUri } from '@/tests/support/database';
import { ACCOUNT, mongodPid, realCopies } from './copies';

const { newFolder, start } = realCopies();

test('Ctrl-C stops the server and its database, and the next start has the data', async () => {
  const folder = newFolder();
  const first = await start(folder);
  await enter(first.url, 'signup', ACCOUNT);
  const pid = mongodPid(folder);

  expect(await first.stop('SIGINT')).toBe(0);
  expect(isRunning(pid)).toBe(false);
  expect(mongodPid(folder)).toBe(0);

  await expect(enter((await start(folder)).url, 'login', ACCOUNT)).resolves.toBeDefined();
});

test('by default only this machine and the generated password reach the data', async () => {
  const folder = newFolder();
  const { url, output } = await start(folder);
  expect(new URL(url).hostname).toBe('127.0.0.1');
  expect(statSync(join(folder, 'data/mongodb/database.json')).mode & 0o077).toBe(0);

  const printed = execFileSync(process.execPath, [SERVER_BUNDLE, '--database-uri'], {
    cwd: folder,
  });
  const uri = new URL(printed.toString().trim());
  expect(output()).not.toContain(uri.password);
  const collections = (address: string) => {
    const client = new mongo.MongoClient(address);
    return client
      .db()
      .collections()
      .finally(() => client.close());
  };
  expect(await collections(uri.href)).not.toHaveLength(0);
  await expect(collections(`mongodb://${uri.host}${uri.pathname}`)).rejects.toThrow(/authentic/);
});

test('two copies run side by side, and a third is told what it cannot share', async () => {
  const folder = newFolder();
  const [one, other] = await Promise.all([start(folder), start(folder, { DATA_DIR: 'other' })]);
  await enter(one.url, 'signup', ACCOUNT);
  await expect(enter(other.url, 'login', ACCOUNT)).rejects.toThrow('401');

  const { port } = new URL(one.url);
  await expect(start(newFolder(), { PORT: port })).rejects.toThrow(`Port ${port} is in use`);
  await expect(start(folder)).rejects.toThrow('in use by another copy');
  await expect(enter(one.url, 'login', ACCOUNT)).resolves.toBeDefined();
});

test('a copy of a stopped data folder starts beside the original', async () => {
  const [folder, backup] = [newFolder(), newFolder()];
  const first = await start(folder);
  await enter(first.url, 'signup', ACCOUNT);
  await first.stop();
  cpSync(folder, backup, { recursive: true });

  await start(folder);
  await expect(enter((await start(backup)).url, 'login', ACCOUNT)).resolves.toBeDefined();
});

test('data of another MongoDB release is refused and left alone', async () => {
  const folder = newFolder();
  await (await start(folder)).stop();
  const record = join(folder, 'data/mongodb/database.json');
  const foreign = readFileSync(record, 'utf8').replace('"8.0"', '"8.3"');
  writeFileSync(record, foreign);

  await expect(start(folder)).rejects.toThrow('on MongoDB 8.3');
  expect(readFileSync(record, 'utf8')).toBe(foreign);
});

test('with MONGODB_URI in .env, no private database is started', async () => {
  const folder = newFolder();
  writeFileSync(join(folder, '.env'), `MONGODB_URI=${freshDatabaseUri()}`);
  await enter((await start(folder)).url, 'signup', ACCOUNT);
  expect(() => mongodPid(folder)).toThrow('ENOENT');
});

test('a MONGOD_PATH that is not MongoDB 8.0 says what to install', async () => {
  await expect(start(newFolder(), { MONGOD_PATH: process.execPath })).rejects.toThrow(
    'Install MongoDB Community Server 8.0',
  );
});
