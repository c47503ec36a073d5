import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SignUpFields } from '@/core/accounts/account';
import { enter, type Call } from './apiCaller';
import { makeSampleLeague } from './sampleLeague';

/** Makes the sample accounts and their league unless an earlier run did, and returns the accounts. */
export async function ensureSampleData(
  url: string,
  dataDir: string,
): Promise<{ owner: SignUpFields; coach: SignUpFields }> {
  const passwordFile = join(dataDir, 'sample-password');
  const doneFile = join(dataDir, 'sample-done');
  if (!existsSync(passwordFile)) {
    await writeFile(passwordFile, `sample-${randomBytes(5).toString('hex')}`, { mode: 0o600 });
  }
  const password = await readFile(passwordFile, 'utf8');
  const owner = { email: 'owner@example.com', displayName: 'Sample Owner', password };
  const coach = { email: 'coach@example.com', displayName: 'Sample Coach', password };

  if (!existsSync(doneFile)) {
    const asOwner = await signUpOrIn(url, owner);
    // Left by a run that was cut short.
    const { leagues } = await asOwner<{ leagues: { id: string }[] }>('GET', '/leagues');
    for (const { id } of leagues) await asOwner('DELETE', `/leagues/${id}`);
    await makeSampleLeague(asOwner, await signUpOrIn(url, coach));
    await writeFile(doneFile, '');
  }
  return { owner, coach };
}

async function signUpOrIn(url: string, account: SignUpFields): Promise<Call> {
  return (await enter(url, 'signup', account).catch(() => enter(url, 'login', account))).call;
}
