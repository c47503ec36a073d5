import mongoose from 'mongoose';
import { PASSWORD } from '@/scripts/lib/apiCaller';
import { eventually } from '@/tests/support/eventually';
import { startServerProcess } from '@/tests/support/serverProcess';
import { startSmtpServer } from '@/tests/support/smtp';

test('logs say nothing of requests that go well, and nothing personal of those that fail', async () => {
  const smtp = await startSmtpServer();
  const server = await startServerProcess({ smtpUrl: smtp.url });
  const database = await mongoose.createConnection(server.mongoUri).asPromise();
  try {
    const atStart = server.output();
    const { email, token, call } = await server.signUp(
      'Planted Name',
      'bounce.planted@example.org',
    );
    await call('GET', '/account');
    await call('GET', '/join/PLANTED2');
    await call('GET', '/join/PLANTED%');
    await call('POST', '/auth/login', { email, password: 'planted guess' });
    await server.call('POST', '/auth/login', { raw: '{"email": planted' });
    expect(server.output()).toBe(atStart);

    // The mail server's refusal quotes the address, and the database's quotes the name.
    expect((await call('POST', '/auth/forgot', { email })).status).toBe(204);
    const validator = { $expr: { $toInt: '$displayName' } };
    await database.db.command({ collMod: 'users', validator });
    const body = { email: 'planted@example.org', password: PASSWORD, displayName: 'Planted Name' };
    expect((await call('POST', '/auth/signup', body)).body).toEqual({
      error: { code: 'internal', message: 'Something went wrong on the server.' },
    });

    await eventually(() => {
      expect(server.output()).toMatch(/EENVELOPE.*A mail could not be sent/);
      expect(server.output()).toMatch(/MongoServerError.*A request failed/);
    });
    const logged = server.output().slice(atStart.length).toLowerCase();
    for (const secret of ['planted', PASSWORD, token, '127.0.0.1']) {
      expect(logged).not.toContain(secret.toLowerCase());
    }
  } finally {
    await Promise.all([server.kill(), database.close()]);
    await smtp.close();
  }
}, 60_000);
