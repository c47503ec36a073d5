import { SETUP_KINDS } from '@/core/entities/entity';
import { START } from '@/core/league/cursor';
import { fromFormat2 } from '@/core/migrations/format2';
import { CopyFiles } from '../copy/copyFiles';
import { PulledRows } from '../copy/pulledRows';
import type { Environment } from '../environment';
import { IdMaker } from '../ids';
import type { QueuedChange } from '../queue/queuedChange';
import { fromFile, readList, toFiles } from '../storage/files';
import { ANY_USER, earlierKeys, isReplaceable, keysOf, userOf } from '../storage/keys';
import { readChanges, readCopy } from './readFormat1';
import { readFiles } from './readFormat2';

/** What formats 1 and 2 call each kind of key, the most precious first. */
const AREAS = [
  'queue',
  'record',
  'preference',
  'preferences',
  'copy',
  'replayLog',
  'kept',
] as const;
type Area = (typeof AREAS)[number];

/** What is moved in one go: a league's copy, or a single key. */
interface Part {
  area: Area;
  /** How its keys begin. */
  prefix: string;
  values: Map<string, string>;
  /** Set once this run has begun to write it. */
  isBegun?: true;
}

const isFormat1 = ({ prefix }: Part): boolean => prefix.startsWith('v1/');
const nameOf = ({ prefix }: Part): string => prefix.split('/').slice(3, 5).join('/');
const textOf = ({ prefix, values }: Part): string => values.get(prefix)!;

async function readParts({ storage }: Environment): Promise<Part[]> {
  const keys = await earlierKeys(storage);
  const texts = await storage.read(keys);
  const parts = new Map<string, Part>();
  keys.forEach((key, index) => {
    const area = key.split('/')[2] as Area;
    const prefix = area === 'copy' ? key.split('/', 4).join('/') : key;
    if (!parts.has(prefix)) parts.set(prefix, { area, prefix, values: new Map() });
    // With no text, another tab has moved it meanwhile.
    parts.get(prefix)!.values.set(key, texts[index] ?? '');
  });
  return AREAS.flatMap((area) => [...parts.values()].filter((part) => part.area === area));
}

/**
 * Today's rules may take what an earlier release refused, and results that were final would move.
 * That is so of anything from format 1, and of format 2's edits of a closed tryout's set-up. What a
 * restored server lost had been accepted once, so it still goes back by itself.
 */
function held(queued: QueuedChange, part: Part): QueuedChange {
  if (queued.state !== 'refused' || queued.beforeRestore === 'accepted') return queued;
  const isSetup = SETUP_KINDS.some((kind) => kind === queued.change.entity);
  return isFormat1(part) || isSetup ? { ...queued, isHeld: true } : queued;
}

/** A file keeps its name, so that a second try writes the same keys, and later files still count. */
async function writeChanges({ storage }: Environment, part: Part): Promise<void> {
  const { queue } = keysOf(userOf(part.prefix));
  const old = textOf(part);
  const changes = isFormat1(part) ? readChanges(old) : fromFile<QueuedChange>(old);
  // Still damaged, so that the banner goes on saying so.
  if (old && !changes && part.area === 'queue')
    await storage.write(queue + nameOf(part), `!${old}`);
  const files = [...toFiles(changes?.map((queued) => held(queued, part)) ?? [])];
  // A log's accepted changes wait in the queue until the copy has them. Its files sort first.
  const name = part.area === 'queue' ? nameOf(part) : `-${nameOf(part)}`;
  for (const [index, { text }] of files.entries())
    await storage.write(`${queue}${name}.${index}`, text);
}

async function writeUnlessTaken(
  { storage }: Environment,
  key: string,
  text: string,
): Promise<void> {
  const [newer] = await storage.read([key]);
  if (text && newer === null) await storage.write(key, text);
}

function writeUnchanged(env: Environment, part: Part): Promise<void> {
  return writeUnlessTaken(env, part.prefix.replace('v2/', ANY_USER), textOf(part));
}

async function writePreferences(env: Environment, part: Part): Promise<void> {
  const { preferences, records } = keysOf(userOf(part.prefix));
  for (const [name, value] of readList<[string, unknown]>(textOf(part)) ?? []) {
    const key = (name === 'clock' ? records : preferences) + name;
    if (!/^(deviceId|syncedAt)/.test(name))
      await writeUnlessTaken(env, key, JSON.stringify([value]));
  }
}

async function writeCopy(env: Environment, part: Part): Promise<void> {
  const { storage } = env;
  const { prefix, values } = part;
  const [leagueId, userId] = [nameOf(part), userOf(prefix)];
  const home = `${keysOf(userId).copies}${leagueId}/`;
  const filesOf = (rows: PulledRows): CopyFiles =>
    new CopyFiles(storage, home, new IdMaker(env), rows);

  const found = await storage.keys(home);
  const newer = new PulledRows(leagueId, userId);
  await filesOf(newer).load(found);
  if (newer.cursor !== START && !part.isBegun) return;
  part.isBegun = true;
  if (found.length > 0) await storage.remove(found);

  const pulled = new PulledRows(leagueId, userId);
  if (isFormat1(part)) {
    const pages = new Map([...values].map(([key, text]) => [key.slice(prefix.length + 1), text]));
    pulled.take({ after: START, ...readCopy(leagueId, pages), syncedAt: {} });
  } else await readFiles(env, `${prefix}/`, values, pulled);
  const { cursor, state } = pulled;
  if (cursor === START) return;
  pulled.take({ after: cursor, cursor, rows: fromFormat2(state), syncedAt: {} });
  await filesOf(pulled).save();
}

const WRITERS = {
  queue: writeChanges,
  record: writeUnchanged,
  preference: writeUnchanged,
  preferences: writePreferences,
  replayLog: writeChanges,
  kept: writeChanges,
  copy: writeCopy,
};

/**
 * Moves every account's data from formats 1 and 2 to format 3. A part is removed only once it stands
 * in the new format, so a kill costs nothing, and the next start carries on.
 */
export async function migrate(env: Environment): Promise<void> {
  const { storage } = env;
  const parts = await readParts(env);
  // On a full disk the least precious leave early, and wait in memory for their turn.
  const canLeaveEarly = new Set(parts.filter(({ area }) => area !== 'queue').reverse());

  async function makeRoomFor({ area }: Part): Promise<boolean> {
    const [early] = canLeaveEarly;
    if (early) canLeaveEarly.delete(early);
    else if (area !== 'queue') return false;
    const keys = early
      ? [...early.values.keys()]
      : (await storage.keys(ANY_USER)).filter(isReplaceable);
    await storage.remove(keys);
    return keys.length > 0;
  }

  async function write(part: Part): Promise<void> {
    try {
      await WRITERS[part.area](env, part);
    } catch (error) {
      if (!storage.isFull(error)) throw error;
      if (await makeRoomFor(part)) return write(part);
      if (part.area === 'queue') throw error;
    }
  }

  for (const part of parts) {
    await write(part);
    canLeaveEarly.delete(part);
    await storage.remove([...part.values.keys()]);
  }
}
