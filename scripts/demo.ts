import { join } from 'node:path';
import { serve } from '@/server/command/serve';
import { readSettings } from '@/server/config/settings';
import build from './build';
import { WEB_BUILD } from './lib/paths';
import { ensureSampleData } from './lib/sampleData';

/** `npm start` with a sample league, kept apart from the real data, database and mail server. */
export default async function demo(): Promise<void> {
  await build();
  const settings = readSettings({ ...process.env, MONGODB_URI: '', SMTP_URL: '' });
  const dataDir = join(settings.dataDir, 'demo');
  await serve({ ...settings, dataDir, webDir: WEB_BUILD }, async (url) => {
    const { owner, coach } = await ensureSampleData(url, dataDir);
    console.log(`
Sign in to the sample league:
  Email     ${owner.email} (its owner), or ${coach.email} (a second coach)
  Password  ${owner.password}`);
  });
}
