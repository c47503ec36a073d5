import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivateDatabase } from '@/server/database/privateDatabase';
import { httpApi } from '@/sync/api/httpApi';
import { eventually } from '@/tests/support/eventually';
import { makeLeague, syncAll } from '@/tests/support/overHttp';
import { startServerProcess } from '@/tests/support/serverProcess';

test('live updates cross again after an outage that ends the change stream', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'tryout-outage-'));
  const startDatabase = () =>
    startPrivateDatabase({ dataDir, mongodPath: process.env.MONGOD_PATH });
  let database = await startDatabase();
  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess({ mongoUri: database.uri })),
  );
  const [writer, listener] = servers;
  const updates = { onMoved: jest.fn(), onConnect: jest.fn() };
  let stopListening;
  try {
    const owner = await writer.signUp();
    const { rate } = await makeLeague(owner);
    stopListening = httpApi(listener.url).as(owner.token).listen(updates);
    await eventually(() => expect(updates.onConnect).toHaveBeenCalledTimes(1));
    await database.stop();
    await eventually(() => expect(listener.output()).toContain('Live updates stopped'), 60_000);
    database = await startDatabase();

    // The device is made to reconnect, which is its cue to pull what it missed.
    await eventually(() => expect(updates.onConnect).toHaveBeenCalledTimes(2), 60_000);
    updates.onMoved.mockClear();
    await eventually(() => syncAll(owner, [rate(0, 4)]));
    await eventually(() => expect(updates.onMoved).toHaveBeenCalled());
  } finally {
    stopListening?.();
    await Promise.all(servers.map((server) => server.kill()));
    await database.stop();
    rmSync(dataDir, { recursive: true });
  }
}, 300_000);
