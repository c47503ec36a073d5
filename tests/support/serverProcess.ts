import { startScratchServer } from '@/scripts/lib/scratchServer';
import { bundleServer } from '@/scripts/lib/serverBundle';
import { freshDatabaseUri } from './database';
import { clientOf } from './server';

/** The real server in a process of its own, so that several can run, and one can be killed. */
export async function startServerProcess(
  { mongoUri = freshDatabaseUri(), smtpUrl = '' } = {},
  nodeFlags: string[] = [],
) {
  await bundleServer();
  const settings = { MONGODB_URI: mongoUri, SMTP_URL: smtpUrl, LOG_LEVEL: 'debug' };
  const { url, output, resourceUsage, stop } = await startScratchServer(settings, nodeFlags);
  return {
    ...clientOf(url),
    mongoUri,
    output,
    peakMemoryMb: async () => (await resourceUsage()).maxRSS / 1024,
    kill: () => stop('SIGKILL'),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
