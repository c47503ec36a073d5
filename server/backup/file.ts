import { randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { mongo } from 'mongoose';
import { dataCollections, refuseHalfRestored, settle } from './claims';

// A backup is gzipped text: this line, then one line of [collection, document] for each document.
// gzip's checksum covers all of it. It holds no date, so the same data gives the same bytes.
const FIRST_LINE = 'Youth Sports Tryout backup, format 1';
const { EJSON } = mongo.BSON;

/** MongoDB needs 500 MB to go on working, and its files grow. */
const BYTES_LEFT_FREE = 1e9;
export const DRAFT_ENDING = '.part';

/** How many bytes a backup may take in this folder. */
export async function roomIn(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize - BYTES_LEFT_FREE;
}

async function* linesOf(db: mongo.Db, session: mongo.ClientSession): AsyncGenerator<string> {
  let text = `${FIRST_LINE}\n`;
  for (const collection of await dataCollections(db)) {
    for await (const document of collection.find({}, { session, sort: '_id', batchSize: 1000 })) {
      const line = EJSON.stringify([collection.collectionName, document]);
      // JSON leaves these two as they are, and newer Nodes end a line at them.
      text += `${line.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;
      if (text.length < 100_000) continue;
      yield text;
      text = '';
    }
  }
  yield text;
}

/** Writes the database as it was at one moment. The file appears only when it is whole. */
export async function writeBackup(db: mongo.Db, file: string, signal?: AbortSignal): Promise<void> {
  await refuseHalfRestored(db);
  await settle(db);
  const draft = `${file}.${randomBytes(4).toString('hex')}${DRAFT_ENDING}`;
  let room = await roomIn(dirname(file));
  async function* withinRoom(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      if ((room -= chunk.length) >= 0) yield chunk;
      else throw new Error(`A backup would leave under 1 GB free in ${dirname(file)}. Make room.`);
    }
  }
  try {
    await db.client.withSession({ snapshot: true }, (session) => {
      const output = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
      return pipeline(linesOf(db, session), createGzip(), withinRoom, output, { signal });
    });
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Damage may show only at the end, so read a file through before trusting any of it. */
export async function* readBackup(file: string): AsyncGenerator<[string, mongo.Document]> {
  const input = createGunzip();
  pipeline(createReadStream(file), input).catch(() => undefined);
  let isFirst = true;
  try {
    for await (const line of createInterface({ input })) {
      if (!isFirst) yield EJSON.parse(line);
      else if (line !== FIRST_LINE) throw new Error('it does not begin as a backup does');
      isFirst = false;
    }
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    // A parser's message would quote the data.
    throw new Error(syscall ? message : `${file} is damaged, or is not a backup of this app.`);
  } finally {
    input.destroy();
  }
}
