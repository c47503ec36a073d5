import mongoose, { type mongo } from 'mongoose';
import { idsNeeded } from '@/core/commit/needs';
import { cursorsOf, readPage, type Found, type PageSource } from '@/core/commit/pull';
import { evaluationPrefix } from '@/core/league/keys';
import { myEndings, partName, splitPartName, TRYOUT_PART_KINDS } from '@/core/league/parts';
import { LeagueState } from '@/core/league/state';
import type { Page, PullRequest } from '@/core/protocol/wire';
import { toRow } from '@/server/commit/documents';
import { beginningWith } from '@/server/commit/load';
import { BY_ID, BY_KIND, leagueRows, type RowDocument } from '@/server/models/LeagueRow';
import { noteSync, syncTimesKey } from './syncTimes';

const UUID_LENGTH = 36;
const USUAL_ROW_CHARACTERS = 500;

function pageSource(session: mongo.ClientSession, leagueId: string, userId: string): PageSource {
  const mine = new RegExp(`(${myEndings(userId).join('|')})$`);

  async function find(
    filter: mongo.Filter<RowDocument>,
    order: Pick<mongo.FindOptions, 'hint' | 'sort'>,
    size: number,
  ): Promise<Found> {
    const batchSize = Math.max(100, Math.ceil(size / USUAL_ROW_CHARACTERS));
    const options = { ...order, session, batchSize, projection: { _id: 0, body: 1, commit: 1 } };
    const found: Found = { rows: [], characters: 0, hasMore: false };
    for await (const { body, commit } of leagueRows().find({ ...filter, leagueId }, options)) {
      if (found.characters > Math.max(0, size)) return { ...found, hasMore: true };
      found.rows.push({ row: JSON.parse(body), commit: commit! });
      found.characters += body.length;
    }
    return found;
  }

  return {
    since(kinds, { commit, id }, size) {
      const later = id
        ? { commit: { $gte: commit }, $nor: [{ commit, _id: { $lte: id } }] }
        : { commit: { $gt: commit } };
      const order = { hint: BY_KIND, sort: { commit: 1, _id: 1 } } as const;
      return find({ kind: { $in: kinds }, ...later }, order, size);
    },

    inGap({ part, commit, id }, size) {
      const [tryoutId, whose] = splitPartName(part);
      const range = beginningWith(evaluationPrefix(tryoutId));
      if (id > range.$gt) range.$gt = id;
      const _id = { ...range, ...(whose === 'mine' ? { $regex: mine } : { $not: mine }) };
      const filter = { _id, kind: { $in: TRYOUT_PART_KINDS }, commit: { $gt: commit } };
      return find(filter, { hint: BY_ID, sort: BY_ID }, size);
    },

    async countSince(commit) {
      const part = {
        tryoutId: { $substrBytes: ['$_id', 0, UUID_LENGTH] },
        isMine: { $regexMatch: { input: '$_id', regex: mine } },
      };
      const counts = await leagueRows()
        .aggregate<{ _id: { tryoutId: string; isMine: boolean }; rows: number }>(
          [
            { $match: { leagueId, kind: { $in: TRYOUT_PART_KINDS }, commit: { $gt: commit } } },
            { $group: { _id: part, rows: { $sum: 1 } } },
          ],
          { session, hint: BY_KIND },
        )
        .toArray();
      return Object.fromEntries(
        counts.map(({ _id, rows }) => [
          partName(_id.tryoutId, _id.isMine ? 'mine' : 'others'),
          rows,
        ]),
      );
    },
  };
}

/** Every read is of one snapshot: just after an election, a second read could see less than the first. */
export function pull(leagueId: string, userId: string, request: PullRequest): Promise<Page> {
  return mongoose.connection.getClient().withSession({ snapshot: true }, async (session) => {
    const ids = [
      syncTimesKey(leagueId),
      ...idsNeeded(leagueId, { userId, cursors: cursorsOf(request) }),
    ];
    const documents = await leagueRows()
      .find({ leagueId, _id: { $in: ids } }, { session, hint: BY_ID })
      .toArray();
    const state = new LeagueState(leagueId);
    for (const document of documents) if (document.kind !== 'syncTimes') state.put(toRow(document));

    const page = await readPage(pageSource(session, leagueId, userId), state, userId, request);
    noteSync(leagueId, userId);
    const syncedAt = documents.find(({ times }) => times)?.times ?? {};
    return { ...page, syncedAt, serverTime: new Date(Date.now()).toISOString() };
  });
}
