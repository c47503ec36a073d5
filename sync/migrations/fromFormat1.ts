import { START } from '@/core/league/cursor';
import { PulledRows } from '../copy/pulledRows';
import { CopyFiles } from '../copy/copyFiles';
import type { Environment } from '../environment';
import { IdMaker } from '../ids';
import type { AcceptedChange } from '../queue/queuedChange';
import { logKeyEnding } from '../queue/replayLog';
import { ANY_USER, FORMAT_1, isReplaceable, keysOf, userOf } from '../storage/keys';
import { readList, toFiles } from '../storage/files';
import { readChanges, readCopy } from './readFormat1';

/** Format 1's name for each kind of key, the most precious first. */
const AREAS = ['queue', 'preferences', 'copy', 'kept'] as const;
type Area = (typeof AREAS)[number];

/** What is moved in one go: a league's copy, or a single key. */
interface Part {
  area: Area;
  /** How its keys begin. */
  prefix: string;
  values: Map<string, string>;
}

const nameOf = ({ prefix }: Part): string => prefix.split('/').slice(3, 5).join('/');

async function readParts({ storage }: Environment): Promise<Part[]> {
  const keys = await storage.keys(FORMAT_1);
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

/** A page keeps its name, so that a second try writes the same keys, and later pages still count. */
async function writeChanges({ storage }: Environment, part: Part): Promise<void> {
  const { queue, replayLog } = keysOf(userOf(part.prefix));
  const old = part.values.get(part.prefix)!;
  const changes = readChanges(old);
  // Still damaged, so that the banner goes on saying so.
  if (old && !changes && part.area === 'queue')
    await storage.write(queue + nameOf(part), `!${old}`);
  for (const [index, { items, text }] of [...toFiles(changes ?? [])].entries()) {
    const name = `${nameOf(part)}.${index}`;
    if (part.area === 'queue') await storage.write(queue + name, text);
    else await storage.write(replayLog + name + logKeyEnding(items as AcceptedChange[]), text);
  }
}

async function writePreferences({ storage }: Environment, { prefix, values }: Part): Promise<void> {
  const { all, preferences, records } = keysOf(userOf(prefix));
  const taken = new Set(await storage.keys(all));
  for (const [name, value] of readList<[string, unknown]>(values.get(prefix)) ?? []) {
    const key = (name === 'clock' ? records : preferences) + name;
    if (!/^(deviceId|syncedAt)/.test(name) && !taken.has(key))
      await storage.write(key, JSON.stringify([value]));
  }
}

async function writeCopy(env: Environment, part: Part): Promise<void> {
  const { prefix, values } = part;
  const leagueId = nameOf(part);
  const pages = new Map([...values].map(([key, text]) => [key.slice(prefix.length + 1), text]));
  const { rows, cursor } = readCopy(leagueId, pages);
  if (cursor === START) return;

  const pulled = new PulledRows(leagueId, userOf(prefix));
  const home = `${keysOf(userOf(prefix)).copies}${leagueId}/`;
  const stored = new CopyFiles(env.storage, home, new IdMaker(env), pulled);
  await stored.load(await env.storage.keys(home));
  if (pulled.cursor !== START) return;
  pulled.dropPending();
  pulled.take({ after: START, cursor, rows, syncedAt: {} });
  await stored.save();
}

const WRITERS = {
  queue: writeChanges,
  preferences: writePreferences,
  copy: writeCopy,
  kept: writeChanges,
};

/**
 * Moves every account's data from format 1 to format 2. A part is removed only once it stands in
 * the new format, so a kill costs nothing, and the next start carries on.
 */
export async function migrateFromFormat1(env: Environment): Promise<void> {
  const { storage } = env;
  const parts = await readParts(env);
  // On a full disk, what the server has too leaves early and waits in memory for its turn.
  const canLeaveEarly = new Set(parts.filter(({ area }) => area === 'copy' || area === 'kept'));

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
