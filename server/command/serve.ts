import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Settings } from '@/server/config/settings';
import { startPrivateDatabase, type PrivateDatabase } from '@/server/database/privateDatabase';
import { startServer } from '@/server/server';
import { mailFolder } from '@/server/utils/mailer';
import { report } from './report';
import { stopRequest } from './stopRequest';

/** A copy that was stopped a moment ago may still be letting go of the port. */
const PORT_TRIES = 6;
const PORT_RETRY_MS = 500;

/** Runs the database, the API and the web app until asked to stop. */
export async function serve(
  settings: Settings & { webDir?: string },
  whenListening?: (url: string) => Promise<void>,
): Promise<void> {
  await checkAddress(settings);
  const database = await openDatabase(settings);
  // Until here a signal simply ends the process, and mongod's guard sees to the rest.
  const stopAsked = stopRequest();
  try {
    const server = await startServer({ ...settings, mongoUri: database.uri });
    try {
      if (!settings.smtpUrl) {
        report(`SMTP_URL is not set, so mail is saved in ${mailFolder(settings.dataDir)}`);
      }
      await whenListening?.(server.url);
      console.log(`\nYouth Sports Tryout is running at ${server.url}\nPress Ctrl-C to stop.\n`);
      await stopAsked;
    } finally {
      await server.close();
    }
  } finally {
    await database.stop();
  }
}

async function openDatabase(settings: Settings): Promise<PrivateDatabase> {
  const { mongoUri, dataDir, mongodPath } = settings;
  if (mongoUri) {
    report('Connecting to the database in MONGODB_URI');
    return { uri: mongoUri, stop: async () => undefined };
  }
  report(`Starting the database in ${dataDir}`);
  return startPrivateDatabase({ dataDir, mongodPath, report });
}

/** Finds a bad PORT or HOST before the database is touched. */
async function checkAddress({ port, host }: Settings): Promise<void> {
  for (let tries = 1; ; tries++) {
    const probe = createServer((socket) => socket.destroy());
    try {
      await once(probe.listen(port, host), 'listening');
      await once(probe.close(), 'close');
      return;
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      if (code !== 'EADDRINUSE') {
        throw new Error(`Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`);
      }
      if (tries === PORT_TRIES) {
        throw new Error(`Port ${port} is in use. Stop what is using it, or set another PORT.`);
      }
      await sleep(PORT_RETRY_MS);
    }
  }
}
