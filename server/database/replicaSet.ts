import { setTimeout as sleep } from 'node:timers/promises';
import { mongo } from 'mongoose';

export const REPLICA_SET = 'tryout';
const DATABASE = 'tryout';
const USER = 'tryout';
const ELECTION_TIMEOUT_MS = 60_000;

export function connectionUri(port: number, password: string): string {
  return `mongodb://${USER}:${password}@${hostOf(port)}/${DATABASE}?authSource=admin&directConnection=true`;
}

/** Brings a mongod that has just started to a writable one-member set with our user in it. */
export async function prepareReplicaSet(port: number, password: string): Promise<void> {
  try {
    await asAdmin(connectionUri(port, password), (admin) => becomePrimary(admin, port));
  } catch (error) {
    if (!hasCodeName(error, 'AuthenticationFailed')) throw error;
    // Until its first user exists, mongod lets loopback do just these two things.
    await asAdmin(`mongodb://${hostOf(port)}/?directConnection=true`, async (admin) => {
      await becomePrimary(admin, port);
      await admin.command({ createUser: USER, pwd: password, roles: ['root'] });
    });
  }
}

/** Asks the mongod on a port to stop. The password proves that it is ours. */
export async function shutDown(port: number, password: string): Promise<void> {
  const uri = `${connectionUri(port, password)}&serverSelectionTimeoutMS=1000`;
  // Success drops the connection too, so the outcome says nothing: the folder's lock will.
  await asAdmin(uri, (admin) => admin.command({ shutdown: 1, force: true, timeoutSecs: 0 })).catch(
    () => undefined,
  );
}

async function becomePrimary(admin: mongo.Db, port: number): Promise<void> {
  const config = { _id: REPLICA_SET, members: [{ _id: 0, host: hostOf(port) }] };
  const deadline = Date.now() + ELECTION_TIMEOUT_MS;
  let lastRefusal: unknown;
  while (Date.now() < deadline) {
    const hello = await admin.command({ hello: 1 });
    if (hello.isWritablePrimary) return;
    // With no set name it is new, or on another port than last time, or still reading its config.
    if (!hello.setName) {
      await admin
        .command({ replSetInitiate: config })
        .catch(() => admin.command({ replSetReconfig: { ...config, version: 1 }, force: true }))
        .catch((error) => (lastRefusal = error));
    }
    await sleep(50);
  }
  throw new Error('MongoDB started, but did not become writable.', { cause: lastRefusal });
}

async function asAdmin(uri: string, work: (admin: mongo.Db) => Promise<unknown>): Promise<void> {
  const client = new mongo.MongoClient(uri);
  await work(client.db('admin')).finally(() => client.close());
}

function hasCodeName(error: unknown, codeName: string): boolean {
  return error instanceof mongo.MongoServerError && error.codeName === codeName;
}

function hostOf(port: number): string {
  return `127.0.0.1:${port}`;
}
