import { Router } from 'express';
import { currentMembers, leaveLeague, removeMember } from '@/core/league/members';
import { publicMembers } from '@/core/reading/entities';
import { commitTo } from '@/server/commit/committer';
import { loadLeague } from '@/server/commit/load';
import { callerOf } from '@/server/http/caller';
import { idParam } from '@/server/http/idParam';
import { listLeagues } from '@/server/leagues/people';
import { User } from '@/server/models/User';

export function leagueRoutes(): Router {
  const router = Router();

  router.get('/leagues', async (_request, response) => {
    const listed = await listLeagues(callerOf(response).userId);
    response.json({ ...listed, serverTime: new Date(Date.now()).toISOString() });
  });

  router.get('/leagues/:id/members', async (request, response) => {
    const { userId } = callerOf(response);
    const state = await loadLeague(idParam(request), [{ userId, kinds: ['member'] }]);
    const ids = currentMembers(state).map((member) => member.userId);
    const users = await User.find({ _id: { $in: ids } }, 'email').lean();
    response.json({
      members: publicMembers(state, userId, (id) => users.find(({ _id }) => _id === id)?.email),
    });
  });

  router.post('/leagues/:id/leave', async (request, response) => {
    const { userId } = callerOf(response);
    await commitTo(idParam(request), { userId, kinds: ['member'] }, ({ state, now }) =>
      leaveLeague(state, userId, now),
    );
    response.status(204).end();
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
