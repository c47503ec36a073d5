import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { repeatable } from '@/core/accounts/account';
import { joinLeague, previewOf } from '@/core/league/invites';
import { requireOwner } from '@/core/league/members';
import type { LeagueState } from '@/core/league/state';
import { LIMITS } from '@/core/fields/limits';
import { parseOrRefuse } from '@/core/fields/parse';
import { leagueSummary } from '@/core/reading/entities';
import { requiredText } from '@/core/fields/text';
import { commitTo } from '@/server/commit/committer';
import { loadLeague } from '@/server/commit/load';
import { callerOf } from '@/server/http/caller';
import { idParam } from '@/server/http/idParam';
import { limitJoinFailures, rememberFailedCode } from '@/server/http/limits';
import { createInvite, findInvite, revokeInvite, usableInvites } from '@/server/leagues/invites';
import { personOf } from '@/server/leagues/people';

const withCode = z.object({ code: requiredText('Code', LIMITS.name) });

async function ownedLeague(request: Request, response: Response): Promise<LeagueState> {
  const { userId } = callerOf(response);
  const state = await loadLeague(idParam(request), [{ userId }]);
  requireOwner(state, userId);
  return state;
}

export function inviteRoutes(): Router {
  const router = Router();

  router.post('/leagues/:id/invites', async (request, response) => {
    const state = await ownedLeague(request, response);
    const { requestId } = parseOrRefuse(repeatable, request.body);
    response.status(201).json(await createInvite(state, callerOf(response).userId, requestId));
  });

  router.get('/leagues/:id/invites', async (request, response) => {
    response.json({
      invites: await usableInvites((await ownedLeague(request, response)).leagueId),
    });
  });

  router.delete('/leagues/:id/invites/:code', async (request, response) => {
    await revokeInvite((await ownedLeague(request, response)).leagueId, request.params.code);
    response.status(204).end();
  });

  router.get('/join/:code', limitJoinFailures, async (request: Request, response: Response) => {
    const { userId } = callerOf(response);
    const invite = await findInvite(parseOrRefuse(withCode, request.params).code);
    const state = await loadLeague(invite.leagueId, [{ userId }]);
    response.json(previewOf(state, invite, userId, Date.now()));
  });

  router.post('/join', limitJoinFailures, async (request: Request, response: Response) => {
    const { userId } = callerOf(response);
    const invite = await findInvite(parseOrRefuse(withCode, request.body).code);
    const person = await personOf(userId, true);
    const { result } = await commitTo(
      invite.leagueId,
      { userId, kinds: ['member', 'tryout'] },
      ({ state, now }) => {
        joinLeague(state, invite, person, now);
        return leagueSummary(state, userId);
      },
    );
    response.json(result);
  });

  router.use('/join', rememberFailedCode);
  return router;
}
