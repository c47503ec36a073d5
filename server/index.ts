#!/usr/bin/env node
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '@/package.json';
import { loadEnvFile } from './command/envFile';
import { HELP } from './command/help';
import { serve } from './command/serve';
import { readSettings } from './config/settings';
import { privateDatabaseUri } from './database/privateDatabase';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  'database-uri': { type: 'boolean' },
} as const;

async function main(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  loadEnvFile();
  const settings = readSettings(process.env);
  if (values['database-uri']) {
    return console.log(settings.mongoUri ?? (await privateDatabaseUri(settings.dataDir)));
  }
  // This file runs as dist/server.js, beside dist/web.
  await serve({ ...settings, webDir: join(__dirname, 'web') });
}

main().catch((error: NodeJS.ErrnoException) => {
  const isUsage = String(error.code).startsWith('ERR_PARSE_ARGS');
  console.error(isUsage ? `${error.message}\n\n${HELP}` : error.message);
  process.exit(1);
});
