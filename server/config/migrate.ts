import { fromFormat1 } from '@/core/migrations/format1';
import { contentOf } from '@/server/commit/documents';
import { leagueRows, type RowDocument } from '@/server/models/LeagueRow';

const ROWS_PER_WRITE = 500;
const REPLACED_INDEXES = ['leagueId_1_kind_1', 'leagueId_1_commit_1'];
const CHANGED_KINDS = ['sheet', 'deleted', 'league', 'tryout', 'member'] as RowDocument['kind'][];

/** Rewrites format 1's rows in place. Each can be rewritten again, so a killed run just starts over. */
export async function migrateFromFormat1(): Promise<void> {
  const found = leagueRows().find<RowDocument & { origins?: string }>(
    { kind: { $in: CHANGED_KINDS } },
    { batchSize: ROWS_PER_WRITE },
  );
  while (await found.hasNext()) {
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
