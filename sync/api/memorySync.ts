import { livePage } from '@/core/commit/news';
import { readPage } from '@/core/commit/pull';
import { answerPush, judgePush } from '@/core/commit/push';
import { Refusal } from '@/core/protocol/errors';
import type { Person } from '@/core/league/members';
import { packPage, packPush, unpackPage, unpackVerdicts } from '@/core/packing/messages';
import { isoTime } from '@/core/reading/entities';
import type { Page } from '@/core/protocol/wire';
import type { MemoryLeagues } from './memoryLeagues';
import type { SyncApi } from './api';

/** A copy through JSON, so that caller and server share no object, as over HTTP. */
export function overTheWire<Value>(value: unknown): Value {
  return value === undefined ? (value as Value) : JSON.parse(JSON.stringify(value));
}

const carried = (page: Page): Page => unpackPage(overTheWire(packPage(page)));

/** Syncing with the in-memory server. `caller` gives nobody once the session has ended. */
export function memorySync(
  leagues: MemoryLeagues,
  caller: () => Person | undefined,
  whyNoCaller: () => Refusal,
): SyncApi {
  function signedIn(): Person {
    const me = caller();
    if (!me) throw whyNoCaller();
    return me;
  }

  return {
    async push(request) {
      const me = signedIn();
      const answer = await answerPush(overTheWire(packPush(request)), {
        now: leagues.now,
        findLeagues: async (ids) =>
          new Map(ids.flatMap((id) => (leagues.leagueOf(id) ? [[id, leagues.leagueOf(id)!]] : []))),
        commit: async (push) =>
          leagues.commit(
            push.leagueId,
            { userId: me.userId, changes: push.changes, cursors: push.known },
            (commit) => judgePush(commit, me, push),
          ),
      });
      return unpackVerdicts(overTheWire(answer), request);
    },

    async pull(leagueId, request) {
      const { userId } = signedIn();
      leagues.eraseAllExpired();
      const source = leagues.pageSource(leagueId, userId);
      const page = await readPage(source, leagues.state(leagueId), userId, request);
      const now = leagues.now();
      const syncedAt = { ...leagues.syncTimes.get(leagueId), [userId]: now };
      leagues.syncTimes.set(leagueId, syncedAt);
      return carried({ ...page, syncedAt, serverTime: isoTime(now) });
    },

    listen: (updates) =>
      leagues.moved.subscribe(({ leagueId, news }) => {
        const userId = caller()?.userId ?? '';
        const page = livePage([news], userId);
        if (news.memberIds.includes(userId)) updates.onMoved(leagueId, page && carried(page));
        else if (news.removedIds.includes(userId)) updates.onMoved(leagueId);
      }),
  };
}
