import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which wants a sign-in and has no mailbox "bounce…". */
export async function startSmtpServer() {
  const received: { to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message });
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://league:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    messagesTo: (email) => received.filter(({ to }) => to.includes(email)).map((m) => m.message),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function resetCodeIn(message: string) {
  return message.match(/Your code is (\w{8})/)[1];
}
