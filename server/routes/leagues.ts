import { Router } from 'express';
import { removeMember, requireMember } from '@/core/league/members';
import { publicMembers } from '@/core/reading/entities';
import { commitTo } from '@/server/commit/committer';
import { loadLeague } from '@/server/commit/load';
import { callerOf } from '@/server/http/caller';
import { idParam } from '@/server/http/idParam';
import { listLeagues } from '@/server/leagues/people';

export function leagueRoutes(): Router {
  const router = Router();

  router.get('/leagues', async (_request, response) => {
    const leagues = await listLeagues(callerOf(response).userId);
    response.json({ leagues, serverTime: new Date().toISOString() });
  });

  router.get('/leagues/:id/members', async (request, response) => {
    const { userId } = callerOf(response);
    const state = await loadLeague(idParam(request), [{ userId, kinds: ['member'] }]);
    requireMember(state, userId);
    response.json({ members: publicMembers(state) });
  });

  router.delete('/leagues/:id/members/:userId', async (request, response) => {
    const { userId } = callerOf(response);
    const removedId = idParam(request, 'userId');
    await commitTo(idParam(request), { userId, kinds: ['member'] }, ({ state, now }) =>
      removeMember(state, userId, removedId, now),
    );
    response.status(204).end();
  });

  return router;
}
