import { randomBytes } from 'node:crypto';
import mongoose from 'mongoose';
import { Installation, type InstallationRecord } from '@/server/models/Installation';
import { FORMAT_VERSION, migrate } from './migrate';

const MONGODB_8_WIRE_VERSION = 25;

const OPTIONS: mongoose.ConnectOptions = {
  writeConcern: { w: 'majority', journal: true, wtimeoutMS: 8000 },
  readPreference: 'primary',
  // A dead database fails a request in 3 s and a frozen one in about 10; the app waits for 15.
  serverSelectionTimeoutMS: 3000,
  connectTimeoutMS: 3000,
  heartbeatFrequencyMS: 2000,
  bufferCommands: false,
  // Nothing is created until the data's format is known to be ours.
  autoCreate: false,
  autoIndex: false,
};

/** The part of MongoDB's answer to `hello` that matters here. */
interface Hello {
  isWritablePrimary: boolean;
  maxWireVersion: number;
  setName?: string;
  msg?: string;
}

function hello(): Promise<Hello> {
  return mongoose.connection.getClient().db().command({ hello: 1 }) as Promise<Hello>;
}

export async function isDatabaseReady(): Promise<boolean> {
  return (await hello()).isWritablePrimary;
}

async function checkDeployment(): Promise<void> {
  const { maxWireVersion, setName, msg } = await hello();
  if (maxWireVersion < MONGODB_8_WIRE_VERSION) {
    throw new Error('The database is older than MongoDB 8.0. Upgrade it, or unset MONGODB_URI.');
  }
  const isSharded = msg === 'isdbgrid';
  if (!setName && !isSharded) {
    throw new Error(
      'The database is not a replica set, which transactions need. ' +
        'Start mongod with --replSet and run rs.initiate(), or unset MONGODB_URI.',
    );
  }
}

async function readInstallation(): Promise<InstallationRecord> {
  const fresh = { formatVersion: FORMAT_VERSION, tokenSecret: randomBytes(32).toString('hex') };
  const installation = await Installation.findByIdAndUpdate(
    'installation',
    { $setOnInsert: fresh },
    { upsert: true, returnDocument: 'after' },
  ).lean();
  if (installation.formatVersion > FORMAT_VERSION) {
    throw new Error(
      `The database holds data in format ${installation.formatVersion}, and this server reads ` +
        `format ${FORMAT_VERSION}. Run the newer release that wrote it.`,
    );
  }
  return installation;
}

/** Opens Mongoose's default connection, and changes nothing. */
export async function connectDatabase(uri: string): Promise<mongoose.mongo.Db> {
  await mongoose.connect(uri, OPTIONS).catch((cause: Error) => {
    throw new Error(`Could not connect to MongoDB: ${cause.message}`, { cause });
  });
  await checkDeployment();
  return mongoose.connection.db!;
}

/** Connects, readies every model that has been imported, and migrates the data. */
export async function openDatabase(
  uri: string,
  beforeChanges?: (db: mongoose.mongo.Db) => Promise<void>,
): Promise<InstallationRecord> {
  const db = await connectDatabase(uri);
  await beforeChanges?.(db);
  const installation = await readInstallation();
  await Promise.all(
    Object.values(mongoose.models).map(async (model) => {
      await model.createCollection();
      await model.createIndexes();
    }),
  );
  await migrate(installation);
  return installation;
}

export function closeDatabase(): Promise<void> {
  return mongoose.disconnect();
}
