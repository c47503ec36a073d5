import { loadEnvFile } from '@/server/command/envFile';
import { report } from '@/server/command/report';
import { serve } from '@/server/command/serve';
import { readSettings } from '@/server/config/settings';
import { runExpo } from './lib/run';

/** Serves the API and the app's code to a development build on the local network. */
export default async function phone(): Promise<void> {
  loadEnvFile();
  const settings = { ...readSettings(process.env), host: '0.0.0.0' };
  const done = new AbortController();
  try {
    await serve(settings, async (url) => {
      report('The API is open to everyone on this network, over plain http');
      const env = {
        ...process.env,
        APP_VARIANT: 'development',
        // Or each screen's code would be fetched on first use, and fail in airplane mode.
        EXPO_NO_METRO_LAZY: '1',
        SERVER_URL: '',
        PORT: new URL(url).port,
      };
      runExpo(['start', '--dev-client', ...process.argv.slice(2)], { env, signal: done.signal })
        .catch((error: Error) => done.signal.aborted || report(error.message))
        // Expo holds the keyboard, so Ctrl-C reaches it alone.
        .finally(() => process.emit('SIGINT'));
    });
  } finally {
    done.abort();
  }
}
