import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mongo } from 'mongoose';
import { findMongod } from '@/server/database/binary';
import { freePort } from '@/server/database/freePort';
import { httpApi } from '@/sync/api/httpApi';
import { startWriters } from '@/tests/process/writers';
import { eventually } from '@/tests/support/eventually';
import { syncAll } from '@/tests/support/overHttp';
import { startServerProcess } from '@/tests/support/serverProcess';

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function startMember(program: string) {
  const folder = mkdtempSync(join(tmpdir(), 'tryout-member-'));
  const port = await freePort();
  const options = [
    `--dbpath=${folder}`,
    `--port=${port}`,
    '--bind_ip=127.0.0.1',
    '--replSet=three',
  ];
  const child = spawn(program, [...options, '--nounixsocket', '--oplogSize=64'], {
    stdio: 'ignore',
  });
  const ended = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), ended);
  cleanUps.push(() => kill().then(() => rmSync(folder, { recursive: true })));
  return { host: `127.0.0.1:${port}`, kill };
}

function command(uri: string, body: object) {
  const client = new mongo.MongoClient(uri);
  return client
    .db('admin')
    .command(body)
    .finally(() => client.close());
}

test('two servers on three members lose nothing when the primary dies, and updates cross', async () => {
  const program = await findMongod(process.env.MONGOD_PATH, console.log);
  const members = [
    await startMember(program),
    await startMember(program),
    await startMember(program),
  ];
  const config = { _id: 'three', members: members.map(({ host }, _id) => ({ _id, host })) };
  const first = `mongodb://${members[0].host}/?directConnection=true`;
  await eventually(() => command(first, { replSetInitiate: config }), 60_000);
  const mongoUri = `mongodb://${members.map(({ host }) => host)}/tryout?replicaSet=three`;
  await command(mongoUri, { ping: 1 });
  const urls = [];
  while (urls.length < 2) {
    const server = await startServerProcess({ mongoUri });
    cleanUps.push(server.kill);
    urls.push(server.url);
  }

  const writers = await startWriters(urls);
  const onMoved = jest.fn();
  cleanUps.push(
    httpApi(urls[1])
      .as(writers.owner.token)
      .listen({ onMoved, onConnect() {} }),
  );
  await writers.progress();
  const { primary } = await command(mongoUri, { hello: 1 });
  await members.find(({ host }) => host === primary).kill();
  await writers.progress();
  await writers.progress();
  await writers.expectNothingLost();

  // Only the first server writes now, and the socket is on the second.
  onMoved.mockClear();
  await eventually(async () => {
    await syncAll(writers.owner, [writers.rate(0, 5)]);
    expect(onMoved.mock.calls.length).toBeGreaterThan(5);
  }, 60_000);
}, 400_000);
