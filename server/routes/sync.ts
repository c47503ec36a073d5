import { Router } from 'express';
import { parsePull } from '@/core/commit/pull';
import { answerPush, judgePush } from '@/core/commit/push';
import { LIMITS } from '@/core/fields/limits';
import { packPage } from '@/core/packing/messages';
import { commitTo } from '@/server/commit/committer';
import { findLeagues } from '@/server/commit/load';
import { callerOf, requireCallerQuickly } from '@/server/http/caller';
import { idParam } from '@/server/http/idParam';
import { jsonBody } from '@/server/http/jsonBody';
import { personOf } from '@/server/leagues/people';
import { pull } from '@/server/leagues/pull';
import { noteSync } from '@/server/leagues/syncTimes';

export function syncRoutes(): Router {
  const router = Router();
  router.use(['/sync', '/leagues/:id/changes'], requireCallerQuickly);

  router.post('/sync', jsonBody(LIMITS.bytesPerRequest), async (request, response) => {
    const { userId } = callerOf(response);
    const answer = await answerPush(request.body, {
      now: Date.now,
      findLeagues,
      async commit(push) {
        const { leagueId, changes, known } = push;
        const mayCreateLeague = changes.some(({ entity }) => entity === 'league');
        const sender = await personOf(userId, mayCreateLeague);
        const committed = await commitTo(leagueId, { userId, changes, cursors: known }, (commit) =>
          judgePush(commit, sender, push),
        );
        if (committed.result.some(({ problem }) => !problem)) noteSync(leagueId, userId);
        return committed;
      },
    });
    response.json(answer);
  });

  router.get('/leagues/:id/changes', async (request, response) => {
    const page = await pull(idParam(request), callerOf(response).userId, parsePull(request.query));
    response.json(packPage(page));
  });

  return router;
}
