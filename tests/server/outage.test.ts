import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { freshDatabaseUri } from '@/tests/support/database';
import { eventually } from '@/tests/support/eventually';
import { startTestServer } from '@/tests/support/server';

/** A cable between the server and the shared database, which a test can pull. */
async function startCable() {
  const uri = new URL(freshDatabaseUri());
  const target = { host: uri.hostname, port: Number(uri.port) };
  const sockets = new Set();
  let state = 'whole';
  const relay = createServer((near) => {
    if (state === 'dead') return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => state === 'whole' && to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  uri.host = `127.0.0.1:${relay.address().port}`;
  uri.searchParams.set('directConnection', 'true');
  return {
    uri: uri.href,
    become(next) {
      state = next;
      if (next !== 'frozen') sockets.forEach((socket) => socket.destroy());
    },
    close: () => relay.close(),
  };
}

test.each(['dead', 'frozen'])(
  'while the database is %s, calls get 503 and never 401; then all is as before',
  async (state) => {
    const cable = await startCable();
    const server = await startTestServer({ mongoUri: cable.uri, logLevel: 'silent' });
    try {
      const coach = await server.signUp();
      const body = { email: coach.email, password: PASSWORD, displayName: 'Sample', code: 'X' };
      cable.become(state);
      const callEverything = () =>
        Promise.all([
          server.call('GET', '/health'),
          coach.call('GET', '/account'),
          coach.call('POST', '/sync', { changes: [] }),
          ...['signup', 'login', 'forgot', 'reset'].map((route) =>
            server.call('POST', `/auth/${route}`, { body }),
          ),
        ]);
      // The first calls discover the outage; the next ones start with Mongoose disconnected.
      for (const answers of [await callEverything(), await callEverything()]) {
        expect(answers.map(({ body }) => body.error.code)).toEqual(Array(7).fill('unavailable'));
      }

      cable.become('whole');
      await eventually(async () => expect((await coach.call('GET', '/account')).status).toBe(200));
    } finally {
      await server.close();
      cable.close();
    }
  },
  60_000,
);
