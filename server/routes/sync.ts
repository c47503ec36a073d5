import { Router } from 'express';
import { z } from 'zod';
import { cursor } from '@/core/changes/schemaParts';
import { answerPush, judgePush } from '@/core/commit/push';
import { START } from '@/core/league/cursor';
import { LIMITS } from '@/core/limits';
import { parseOrRefuse } from '@/core/parse';
import type { PushAnswer } from '@/core/wire';
import { commitTo } from '@/server/commit/committer';
import { findLeagues } from '@/server/commit/load';
import { callerOf, requireCallerQuickly } from '@/server/http/caller';
import { idParam } from '@/server/http/idParam';
import { jsonBody } from '@/server/http/jsonBody';
import { personOf } from '@/server/leagues/people';
import { pull } from '@/server/leagues/pull';
import { noteSync } from '@/server/leagues/syncTimes';

const pullQuery = z.object({ after: cursor.default(START), known: cursor.optional() });

export function syncRoutes(): Router {
  const router = Router();
  router.use(['/sync', '/leagues/:id/changes'], requireCallerQuickly);

  router.post('/sync', jsonBody(LIMITS.bytesPerRequest), async (request, response) => {
    const { userId } = callerOf(response);
    const results = await answerPush(request.body, {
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
    response.json({ results, serverTime: new Date().toISOString() } satisfies PushAnswer);
  });

  router.get('/leagues/:id/changes', async (request, response) => {
    const query = parseOrRefuse(pullQuery, request.query);
    response.type('json').send(await pull(idParam(request), callerOf(response).userId, query));
  });

  return router;
}
