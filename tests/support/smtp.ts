import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A key and a certificate for 127.0.0.1, as one text. */
function newCertificate() {
  const request =
    'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
  return execFileSync('openssl', request.split(' '), { encoding: 'utf8', stdio: 'pipe' });
}

/**
 * A real SMTP server on loopback, which takes a sign-in only over TLS and has no mailbox "bounce…".
 * TLS begins at once if it is `secure`, and otherwise with STARTTLS. Only `url` trusts its certificate.
 */
export async function startSmtpServer(secure = false) {
  const received: { to: string[]; message: string }[] = [];
  const key = newCertificate();
  const cert = key.slice(key.indexOf('-----BEGIN CERTIFICATE'));
  const smtp = new SMTPServer({
    ...{ secure, key, cert },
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
  const untrustedUrl = `smtp${secure ? 's' : ''}://league:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  return {
    untrustedUrl,
    url: `${untrustedUrl}?tls.ca=${encodeURIComponent(cert)}`,
    messagesTo: (email) => received.filter(({ to }) => to.includes(email)).map((m) => m.message),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

export function resetCodeIn(message: string) {
  return message.match(/Your code is (\w{8})/)[1];
}
