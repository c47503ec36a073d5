import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { setSecret } from './accounts/secret';
import { createApp } from './app';
import { startBackups } from './backup/automatic';
import { closeDatabase, openDatabase } from './config/database';
import type { Settings } from './config/settings';
import { keepErasing } from './leagues/expiry';
import { startLiveUpdates } from './live/sockets';
import { finishBackgroundWork } from './utils/background';
import { log } from './utils/log';
import { createMailer } from './utils/mailer';

/** Longer than a proxy's usual minute, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;
const CLOSING_GRACE_MS = 2000;

export type ServerSettings = Settings & { mongoUri: string; webDir?: string };

export interface RunningServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Lets requests under way finish, for a moment. */
async function stopListening(http: Server): Promise<void> {
  const cutOff = setTimeout(() => http.closeAllConnections(), CLOSING_GRACE_MS);
  await new Promise((resolve) => http.close(resolve));
  clearTimeout(cutOff);
}

/** One per process at a time, since the models share Mongoose's default connection. */
export async function startServer(settings: ServerSettings): Promise<RunningServer> {
  log.level = settings.logLevel;
  const mailer = createMailer(settings);
  const app = createApp({ settings, mailer });
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  let stopLiveUpdates: (() => Promise<void>) | undefined;
  let stopErasing: (() => void) | undefined;
  let stopBackups: (() => Promise<void>) | undefined;

  async function close(): Promise<void> {
    stopErasing?.();
    await stopLiveUpdates?.();
    await stopListening(http);
    await finishBackgroundWork();
    await stopBackups?.();
    await closeDatabase();
  }

  try {
    const { tokenSecret } = await openDatabase(settings.mongoUri, async (db) => {
      stopBackups = await startBackups(db, settings.dataDir);
    });
    setSecret(settings.tokenSecret ?? tokenSecret);
    stopLiveUpdates = startLiveUpdates(http, settings.corsOrigins);
    stopErasing = keepErasing();
    await once(http.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }

  const { port } = http.address() as AddressInfo;
  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
  return { url: `http://${host}:${port}`, port, close };
}
