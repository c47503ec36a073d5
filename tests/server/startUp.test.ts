import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import mongoose from 'mongoose';
import { Installation } from '@/server/models/Installation';
import { freshDatabaseUri } from '@/tests/support/database';
import { eventually } from '@/tests/support/eventually';
import { startTestServer } from '@/tests/support/server';
import { resetCodeIn } from '@/tests/support/smtp';

afterEach(() => jest.restoreAllMocks());

async function during(settings, act) {
  const server = await startTestServer(settings);
  try {
    return await act(server);
  } finally {
    await server.close();
  }
}

test('a sign-in outlives a restart, but not a new TOKEN_SECRET', async () => {
  const mongoUri = freshDatabaseUri();
  const { token } = await during({ mongoUri }, (server) => server.signUp());
  const status = async (server) => (await server.call('GET', '/account', { token })).status;
  expect(await during({ mongoUri }, status)).toBe(200);
  expect(await during({ mongoUri, tokenSecret: 's'.repeat(32) }, status)).toBe(401);
});

test('Rule 12: each database is written to a majority’s journal, and has its own secret', async () => {
  const read = async () => {
    expect(mongoose.connection.db.writeConcern).toMatchObject({ w: 'majority', journal: true });
    return (await Installation.findOne()).tokenSecret;
  };
  expect(await during({}, read)).not.toBe(await during({}, read));
});

test('data in a newer format is refused', async () => {
  const mongoUri = freshDatabaseUri();
  await during({ mongoUri }, () => Installation.updateOne({}, { formatVersion: 4 }));
  await expect(startTestServer({ mongoUri })).rejects.toThrow(/format 4.*newer release/);
});

test.each([
  [{ maxWireVersion: 21, setName: 'rs0' }, /older than MongoDB 8\.0/],
  [{ maxWireVersion: 25 }, /not a replica set/],
])('a database that introduces itself as %j is refused', async (hello, reason) => {
  jest.spyOn(mongoose.mongo.Db.prototype, 'command').mockResolvedValue(hello);
  await expect(startTestServer()).rejects.toThrow(reason);
});

test('without SMTP_URL, mail goes to a folder that only its owner can read', () =>
  during({}, async (server) => {
    const { email, call } = await server.signUp();
    await call('POST', '/auth/forgot', { email });
    const folder = join(server.settings.dataDir, 'mail');
    const file = await eventually(async () =>
      join(
        folder,
        (await readdir(folder)).find((name) => name.endsWith('.eml')),
      ),
    );
    expect((await stat(file)).mode & 0o777).toBe(0o600);
    const code = resetCodeIn(await readFile(file, 'utf8'));
    const answer = await call('POST', '/auth/reset', { email, code, password: 'a new password' });
    expect(answer.status).toBe(200);
  }));

test('CORS_ORIGINS lets in the listed pages alone, and SENTRY_DSN lets the page report', () =>
  during(
    { corsOrigins: ['https://app.example.org'], sentryDsn: 'https://key@crashes.example.org/1' },
    async (server) => {
      const ask = async (origin) =>
        (await server.call('OPTIONS', '/sync', { headers: { origin } })).headers;
      const listed = await ask('https://app.example.org');
      expect(listed.get('access-control-allow-origin')).toBe('https://app.example.org');
      expect((await ask('https://example.com')).get('access-control-allow-origin')).toBeNull();
      expect(listed.get('content-security-policy')).toContain(
        "connect-src 'self' https://crashes.example.org",
      );
    },
  ));
