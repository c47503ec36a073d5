import { loadEnvFile } from '@/server/command/envFile';
import { bundleServer } from './lib/serverBundle';
import { buildWebIfStale } from './lib/webBuild';

/** Brings dist/ up to date. */
export default async function build(): Promise<void> {
  loadEnvFile();
  await buildWebIfStale();
  await bundleServer();
}
