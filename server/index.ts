#!/usr/bin/env node
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { version } from '@/package.json';
import { backup, printResetCode, restore } from './command/data';
import { loadEnvFile } from './command/envFile';
import { HELP } from './command/help';
import { serve } from './command/serve';
import { readSettings } from './config/settings';
import { privateDatabaseUri } from './database/privateDatabase';
import { setUp } from './setup/setup';

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
  yes: { type: 'boolean' },
  'database-uri': { type: 'boolean' },
} as const;

async function askToGoOn(): Promise<boolean> {
  process.stdout.write('\nGo on? Type yes or no: ');
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return /^y(es)?$/i.test(value.trim());
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  loadEnvFile();
  const settings = readSettings(process.env);
  if (values['database-uri']) {
    return console.log(settings.mongoUri ?? (await privateDatabaseUri(settings.dataDir)));
  }
  // This file runs as dist/server.js, beside dist/web.
  if (positionals.length === 0) return serve({ ...settings, webDir: join(__dirname, 'web') });

  const [command, subject] = positionals;
  if (subject && positionals.length === 2) {
    if (command === 'backup') return backup(subject, settings);
    if (command === 'restore') return restore(subject, settings);
    if (command === 'reset-code') return printResetCode(subject, settings);
    if (command === 'setup') {
      // The service's user must be able to read what root writes for it.
      process.umask(0o022);
      const confirm = async (): Promise<boolean> => values.yes ?? askToGoOn();
      const machine = { root: '/', env: process.env, node: process.execPath };
      return setUp(subject, __dirname, machine, confirm);
    }
  }
  throw new Error(`"${positionals.join(' ')}" is not a whole command.\n\n${HELP}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  const isUsage = String(error.code).startsWith('ERR_PARSE_ARGS');
  console.error(isUsage ? `${error.message}\n\n${HELP}` : error.message);
  process.exit(1);
});
