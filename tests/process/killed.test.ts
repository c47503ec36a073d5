import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { enter } from '@/scripts/lib/apiCaller';
import { SERVER_BUNDLE } from '@/scripts/lib/paths';
import { eventually } from '@/tests/support/eventually';
import { ACCOUNT, mongodPid, realCopies } from './copies';

const PATIENCE_MS = 60_000;

const { newFolder, start } = realCopies();

async function startWithAccount(command?: [string, ...string[]], folder = newFolder()) {
  const copy = await start(folder, {}, command);
  await enter(copy.url, 'signup', ACCOUNT);
  return { ...copy, folder };
}

const signIn = (url: string) => enter(url, 'login', ACCOUNT);
const parentOf = (pid: number) => Number(execFileSync('ps', ['-o', 'ppid=', '-p', String(pid)]));

test('kill -9 of the server leaves no mongod behind', async () => {
  const { folder, stop } = await startWithAccount();
  await stop('SIGKILL');
  await eventually(() => expect(mongodPid(folder)).toBe(0), PATIENCE_MS);
});

test('straight after kill -9 it starts again on the same port, with its data', async () => {
  const { folder, url, stop } = await startWithAccount();
  await stop('SIGKILL');
  await start(folder, { PORT: new URL(url).port });
  await expect(signIn(url)).resolves.toBeDefined();
});

test('kill -9 of npm stops the server that it launched', async () => {
  const folder = newFolder();
  const scripts = { start: `node ${JSON.stringify(SERVER_BUNDLE)}` };
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ scripts }));
  const { url, stop } = await startWithAccount(['npm', 'start'], folder);

  await stop('SIGKILL');
  await eventually(() => expect(mongodPid(folder)).toBe(0), PATIENCE_MS);
  await expect(fetch(`${url}/health`)).rejects.toThrow();
});

test('a mongod whose guard was killed with the server gives way to the next start', async () => {
  const { folder, child, stop } = await startWithAccount();
  const orphan = mongodPid(folder);
  child.kill('SIGSTOP');
  process.kill(parentOf(orphan), 'SIGKILL');
  await stop('SIGKILL');

  await expect(signIn((await start(folder)).url)).resolves.toBeDefined();
  expect(mongodPid(folder)).not.toBe(orphan);
});

test('a killed mongod comes back by itself, with the data', async () => {
  const { folder, url } = await startWithAccount();
  const killed = mongodPid(folder);
  process.kill(killed, 'SIGKILL');

  await eventually(async () => {
    expect(mongodPid(folder)).not.toBe(killed);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  }, PATIENCE_MS);
  await expect(signIn(url)).resolves.toBeDefined();
});
