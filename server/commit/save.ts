import { randomUUID } from 'node:crypto';
import mongoose, { mongo } from 'mongoose';
import type { CommitWrites } from '@/core/commit/commit';
import { staysDeleted } from '@/core/commit/expiry';
import type { News } from '@/core/commit/news';
import { LIMITS } from '@/core/fields/limits';
import { START } from '@/core/league/cursor';
import { isCurrent } from '@/core/league/members';
import type { LeagueState } from '@/core/league/state';
import { leagueRows, type RowDocument } from '@/server/models/LeagueRow';
import { User } from '@/server/models/User';
import { isDuplicateKey } from '@/server/utils/databaseErrors';
import { contentOf, toDocument } from './documents';

/** Names this process on the heads that it writes. */
export const WRITER = randomUUID();

const LONGEST_SAVE_MS = 60_000;

/** A commit would have made a member of an account that has been deleted since its request began. */
export class AccountGone extends Error {
  constructor(readonly userId: string) {
    super('The account has been deleted.');
  }
}

type Write = mongo.AnyClientBulkWriteModel<{ _id: string }>;

function rowWrites(stored: LeagueState, writes: CommitWrites, news: News): Write[] {
  const { leagueId } = stored;
  const { head, rows, swept, droppedIds } = writes;
  const { namespace } = leagueRows();
  const isDeleted = rows.some(({ id, kind }) => id === leagueId && kind === 'tombstone');
  const headDocument: RowDocument = {
    ...toDocument(leagueId, head, head.cursor),
    ...{ news: JSON.stringify(news), writer: WRITER },
    ...(isDeleted && { erasing: true }),
  };

  const all: Write[] = [
    // If another process has moved the head, this tries to insert a second one, and fails.
    {
      namespace,
      name: 'replaceOne',
      filter: { _id: head.id, leagueId, cursor: stored.get('head', head.id)?.cursor ?? START },
      replacement: headDocument,
      upsert: true,
    },
  ];
  const inserts: Write[] = [];
  for (const row of rows) {
    const document = toDocument(leagueId, row, head.cursor);
    const filter = { _id: row.id, leagueId };
    const before = stored.row(row.id, row.kind);
    if (staysDeleted(before, row)) {
      const { body, commit, cursor } = document;
      all.push({
        namespace,
        name: 'updateOne',
        filter,
        update: { $set: { body, commit, cursor } },
      });
    } else if (before) all.push({ namespace, name: 'replaceOne', filter, replacement: document });
    else inserts.push({ namespace, name: 'insertOne', document });
  }
  for (const row of swept) {
    const filter = { _id: row.id, leagueId };
    all.push({ namespace, name: 'updateOne', filter, update: { $set: contentOf(row) } });
  }
  for (let from = 0; from < droppedIds.length; from += LIMITS.rowsPerDelete) {
    const ids = droppedIds.slice(from, from + LIMITS.rowsPerDelete);
    all.push({ namespace, name: 'deleteMany', filter: { _id: { $in: ids }, leagueId } });
  }
  // Side by side, MongoDB takes inserts as one batch.
  return all.concat(inserts);
}

function membershipWrites(leagueId: string, { rows }: CommitWrites): Write[] {
  const namespace = `${User.db.name}.${User.collection.name}`;
  return rows.flatMap((row): Write | [] => {
    if (row.kind !== 'member') return [];
    const [now, before] = isCurrent(row)
      ? ['leagueIds', 'formerLeagueIds']
      : ['formerLeagueIds', 'leagueIds'];
    const update: object = { $addToSet: { [now]: leagueId }, $pull: { [before]: leagueId } };
    return { namespace, name: 'updateOne', filter: { _id: row.userId }, update };
  });
}

/** A later deletion of the account conflicts with this transaction, and so sees the new league. */
async function requireAccounts(
  { rows }: CommitWrites,
  session: mongo.ClientSession,
): Promise<void> {
  for (const row of rows) {
    if (row.kind !== 'member' || !isCurrent(row)) continue;
    if (!(await User.exists({ _id: row.userId }).session(session)))
      throw new AccountGone(row.userId);
  }
}

/** The driver wraps a bulk write's error, which hides from its own transaction that it should retry. */
function throwCause(error: unknown): never {
  throw (error instanceof mongo.MongoClientBulkWriteError && error.cause) || error;
}

function lostRace(error: unknown): boolean {
  if (!(error instanceof mongo.MongoClientBulkWriteError)) return isDuplicateKey(error);
  return [...error.writeErrors.values()].some((cause) =>
    isDuplicateKey(new mongo.MongoServerError(cause)),
  );
}

/** Stores a commit in one transaction. Resolves to false if another process committed first. */
export async function saveCommit(
  stored: LeagueState,
  writes: CommitWrites,
  news: News,
): Promise<boolean> {
  const client = mongoose.connection.getClient();
  const all = [...rowWrites(stored, writes, news), ...membershipWrites(stored.leagueId, writes)];
  try {
    await client.withSession((session) =>
      session.withTransaction(
        async () => {
          await client
            .bulkWrite<Record<string, { _id: string }>>(all, { session })
            .catch(throwCause);
          await requireAccounts(writes, session);
        },
        { timeoutMS: LONGEST_SAVE_MS },
      ),
    );
    return true;
  } catch (error) {
    if (lostRace(error)) return false;
    throw error;
  }
}
