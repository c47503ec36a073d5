import { spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { request, type RequestOptions } from 'node:https';
import { CADDY } from '@/scripts/lib/paths';
import { freePort } from '@/server/database/freePort';
import { eventually } from '@/tests/support/eventually';
import type { standInMachine } from '@/tests/support/standInMachine';

/** Runs the machine's Caddyfile on high loopback ports, with Caddy's own authority and no admin port. */
export async function startCaddy(
  machine: ReturnType<typeof standInMachine>,
  name: string,
  httpPort: number,
) {
  const port = await freePort();
  machine.write(
    'caddy/Caddyfile',
    `{
      admin off
      local_certs
      skip_install_trust
      default_bind 127.0.0.1
      http_port ${httpPort}
      https_port ${port}
    }
    import ${machine.at('etc/caddy/Caddyfile')}`,
  );
  const child = spawn(CADDY, ['run'], {
    cwd: machine.at('caddy'),
    env: { HOME: machine.at('caddy'), XDG_DATA_HOME: machine.root },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const ended = once(child, 'close');
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  const stop = () => (child.kill('SIGKILL'), ended);
  const authority = (file: string) => machine.read(`caddy/pki/authorities/local/${file}`);

  /** Checks the certificate against the authority and the name, and returns the status. */
  async function call(path: string, { headers, ...options }: RequestOptions = {}, body?: object) {
    const sent = request({
      ...{ host: '127.0.0.1', port, servername: name, ca: authority('root.crt'), agent: false },
      ...{ path, headers: { host: name, 'content-type': 'application/json', ...headers } },
      ...options,
    });
    const [answer]: IncomingMessage[] = await once(sent.end(JSON.stringify(body)), 'response');
    return answer.resume().statusCode;
  }
  await eventually(() => call('/health')).catch(async (error) => {
    await stop();
    throw new Error(`${error.message}\n${log}`);
  });

  const { publicKey } = new X509Certificate(authority('intermediate.crt'));
  const key = createHash('sha256').update(publicKey.export({ type: 'spki', format: 'der' }));
  return {
    url: `https://${name}:${port}`,
    chromiumFlag: `--ignore-certificate-errors-spki-list=${key.digest('base64')}`,
    call,
    stop,
  };
}
