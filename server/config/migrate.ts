import { randomBytes } from 'node:crypto';
import { Commit } from '@/core/commit/commit';
import { newsOf } from '@/core/commit/news';
import { isInTryoutPart } from '@/core/league/parts';
import type { Row } from '@/core/league/rows';
import { fromFormat1 } from '@/core/migrations/format1';
import { FORMAT_2_KINDS, fromFormat2 } from '@/core/migrations/format2';
import { contentOf } from '@/server/commit/documents';
import { loadLeague } from '@/server/commit/load';
import { saveCommit } from '@/server/commit/save';
import { Installation, type InstallationRecord } from '@/server/models/Installation';
import { leagueRows, type RowDocument } from '@/server/models/LeagueRow';

export const FORMAT_VERSION = 3;

const ROWS_PER_WRITE = 500;
const CHARACTERS_PER_COMMIT = 8_000_000;
const REPLACED_INDEXES = ['leagueId_1_kind_1', 'leagueId_1_commit_1'];
const CHANGED_KINDS = ['sheet', 'deleted', 'tryout', 'member'] as RowDocument['kind'][];

/** Asked after each read: once another process has finished a step, what was read may be newer. */
async function isStillIn(format: number): Promise<boolean> {
  return (await Installation.exists({ migratingFrom: format })) !== null;
}

/** Rewrites format 1's rows in place. Each can be rewritten again, so a killed run just starts over. */
async function migrateFromFormat1(): Promise<void> {
  const found = leagueRows().find<RowDocument & { origins?: string }>(
    { kind: { $in: CHANGED_KINDS } },
    { batchSize: ROWS_PER_WRITE },
  );
  while ((await found.hasNext()) && (await isStillIn(1))) {
    const updates = found.readBufferedDocuments().map(({ _id, leagueId, body, origins }) => {
      const row = fromFormat1({ ...JSON.parse(body), origins: origins && JSON.parse(origins) });
      // Matching the body spares a row that another process has migrated, and edited since.
      const update = {
        $set: { kind: row.kind, ...contentOf(row) },
        $unset: { origins: '' as const },
      };
      return { updateOne: { filter: { _id, leagueId, body }, update } };
    });
    await leagueRows().bulkWrite(updates);
  }
  for (const name of REPLACED_INDEXES) {
    // It may be gone already, or hold up a shard key. Left in place, it only slows writes.
    await leagueRows()
      .dropIndex(name)
      .catch(() => {});
  }
}

/** All the rows or, if there are too many, some lists and check-ins. The others go together, last. */
function nextCommitOf(rows: readonly Row[]): readonly Row[] {
  const loose = rows.filter(isInTryoutPart);
  let room = CHARACTERS_PER_COMMIT;
  const last = loose.findIndex((row) => (room -= JSON.stringify(row).length) < 0);
  return last < 0 ? rows : loose.slice(0, last + 1);
}

/** Writes ordinary commits, so that every device gets the new rows with its next pull. */
async function migrateLeague(leagueId: string): Promise<void> {
  for (;;) {
    const stored = await loadLeague(leagueId, [{ userId: '', kinds: FORMAT_2_KINDS }]);
    if (!(await isStillIn(2))) return;
    const rows = fromFormat2(stored);
    const next = nextCommitOf(rows);
    const commit = new Commit(stored, Date.now(), () => false, {});
    for (const row of next) commit.state.put(row);
    const writes = commit.finish(randomBytes(6).toString('hex'));
    if (!writes) return;
    const news = { ...newsOf(commit.startCursor, writes), rows: undefined };
    if ((await saveCommit(stored, writes, news)) && next === rows) return;
  }
}

async function migrateFromFormat2(): Promise<void> {
  const leagues = await leagueRows()
    .find({ kind: 'league' }, { projection: { leagueId: 1 } })
    .toArray();
  for (const { leagueId } of leagues) if (await isStillIn(2)) await migrateLeague(leagueId);
}

/** Brings the database up to this format. It may be killed, and other processes may be doing the same. */
export async function migrate(found: InstallationRecord): Promise<void> {
  if (found.formatVersion < FORMAT_VERSION) {
    // The version goes up first, so that an older server refuses a half-migrated database.
    const migratingFrom = found.isMigrating ? 1 : found.formatVersion;
    await Installation.updateOne(
      { formatVersion: found.formatVersion },
      { formatVersion: FORMAT_VERSION, migratingFrom, $unset: { isMigrating: '' } },
    );
  }
  if (await isStillIn(1)) {
    await migrateFromFormat1();
    await Installation.updateOne({ migratingFrom: 1 }, { migratingFrom: 2 });
  }
  if (await isStillIn(2)) {
    await migrateFromFormat2();
    await Installation.updateOne({}, { $unset: { migratingFrom: '' } });
  }
}
