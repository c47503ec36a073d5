// A server and a restore must never share a database. Each records its claim in it and then looks
// for the other's, so at least one of them sees the other, on whichever machine it runs.
import { randomUUID } from 'node:crypto';
import type { mongo } from 'mongoose';

const CLAIMS = 'claims';
const RENEW_MS = 5000;
const LAPSE_MS = 20_000;

type Claim = { _id: string; renewedAt?: Date; keptIn?: string };
const claims = (db: mongo.Db): mongo.Collection<Claim> => db.collection(CLAIMS);

export async function dataCollections(db: mongo.Db): Promise<mongo.Collection[]> {
  const all = await db.listCollections({}, { nameOnly: true }).toArray();
  const names = all.map(({ name }) => name).filter((name) => name !== CLAIMS);
  return names.sort().map((name) => db.collection(name));
}

/** Even a write of nothing waits until all before it is settled, and so fit for a snapshot. */
export const settle = (db: mongo.Db): Promise<unknown> => claims(db).deleteOne({ _id: '' });

/** Returns how to give the claim up. One that is not renewed lapses. */
export async function claimForServer(db: mongo.Db): Promise<() => Promise<unknown>> {
  const mine = { _id: randomUUID() };
  const renew = (): Promise<unknown> =>
    claims(db).updateOne(mine, { $currentDate: { renewedAt: true } }, { upsert: true });
  await renew();
  const timer = setInterval(() => renew().catch(() => undefined), RENEW_MS);
  return () => {
    clearInterval(timer);
    return claims(db)
      .deleteOne(mine, { timeoutMS: 1000 })
      .catch(() => undefined);
  };
}

export async function refuseWhileServed(db: mongo.Db): Promise<void> {
  if (
    await claims(db).findOne({ $expr: { $gt: ['$renewedAt', { $add: ['$$NOW', -LAPSE_MS] }] } })
  ) {
    throw new Error(
      'A server is running on this database. Stop it first. ' +
        `One that was killed counts as running for ${LAPSE_MS / 1000} seconds.`,
    );
  }
}

/** The claim of a restore that has not finished. It never lapses. */
export const restoreClaim = {
  read: (db: mongo.Db) => claims(db).findOne({ _id: 'restore' }),
  make: (db: mongo.Db, keptIn?: string) => claims(db).insertOne({ _id: 'restore', keptIn }),
  end: (db: mongo.Db) => claims(db).deleteOne({ _id: 'restore' }),
};

export async function refuseHalfRestored(db: mongo.Db): Promise<void> {
  const claim = await restoreClaim.read(db);
  if (!claim) return;
  const wayBack = claim.keptIn ? ` To go back to what was here, restore ${claim.keptIn}.` : '';
  throw new Error(`A restore of this database has not finished. Run it again.${wayBack}`);
}
