import { existsSync } from 'node:fs';
import type { mongo } from 'mongoose';
import { forgotFields } from '@/core/accounts/account';
import { issueResetCode } from '@/server/accounts/passwordReset';
import { setSecret } from '@/server/accounts/secret';
import { writeBackup } from '@/server/backup/file';
import { checkBackup, restoreBackup } from '@/server/backup/restore';
import { closeDatabase, connectDatabase } from '@/server/config/database';
import type { Settings } from '@/server/config/settings';
import { isFolderOpen } from '@/server/database/folder';
import { privateDatabaseUri, startPrivateDatabase } from '@/server/database/privateDatabase';
import { Installation } from '@/server/models/Installation';
import { report } from './report';

/** Reaches the database as the server would. A private one that is stopped runs for the while. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (db: mongo.Db) => Promise<Result>,
): Promise<Result> {
  const { mongoUri, dataDir } = settings;
  const isRunning = mongoUri || isFolderOpen(dataDir);
  const started = isRunning ? undefined : await startPrivateDatabase({ ...settings, report });
  try {
    return await work(await connectDatabase(mongoUri ?? (await privateDatabaseUri(dataDir))));
  } finally {
    await closeDatabase();
    await started?.stop();
  }
}

/** A mistyped setting must not pass for a league with nothing in it. */
async function withData<Result>(
  settings: Settings,
  work: (db: mongo.Db, tokenSecret: string) => Promise<Result>,
): Promise<Result> {
  if (!settings.mongoUri) await privateDatabaseUri(settings.dataDir);
  return withDatabase(settings, async (db) => {
    const installation = await Installation.findOne().lean();
    if (!installation) throw new Error('The database is empty. Check DATA_DIR or MONGODB_URI.');
    return work(db, settings.tokenSecret ?? installation.tokenSecret);
  });
}

export async function backup(file: string, settings: Settings): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  await withData(settings, (db) => writeBackup(db, file));
  console.log(`Backed up to ${file}. It holds children's names: keep it private.`);
}

export async function restore(file: string, settings: Settings): Promise<void> {
  await checkBackup(file);
  const keptIn = await withDatabase(settings, (db) => restoreBackup(db, file, settings.dataDir));
  if (keptIn) console.log(`What was here before is in ${keptIn}`);
  console.log(`Restored ${file}. Start the server, at the address that the phones know.`);
}

export async function printResetCode(typed: string, settings: Settings): Promise<void> {
  const { data } = forgotFields.safeParse({ email: typed });
  if (!data) throw new Error(`${typed} is not an email address.`);
  const letter = await withData(settings, (_db, tokenSecret) => {
    setSecret(tokenSecret);
    return issueResetCode(data.email);
  });
  if (!letter) throw new Error(`No account has the address ${data.email}.`);
  report(`Pass this on to ${data.email}. On Reset password, they tap “I have a code”.`);
  console.log(letter.text);
}
