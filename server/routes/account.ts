import { Router } from 'express';
import { nameFields } from '@/core/accounts/account';
import { parseOrRefuse } from '@/core/fields/parse';
import { deleteAccount, readAccount } from '@/server/accounts/accounts';
import { endSession } from '@/server/accounts/sessions';
import { callerOf } from '@/server/http/caller';
import { leaveAllLeagues, renameEverywhere } from '@/server/leagues/people';
import type { Mailer } from '@/server/utils/mailer';

export function accountRoutes(mailer: Mailer): Router {
  const router = Router();

  router.post('/auth/logout', async (_request, response) => {
    await endSession(callerOf(response).sessionId);
    response.status(204).end();
  });

  router.get('/account', async (_request, response) => {
    response.json({ user: await readAccount(callerOf(response).userId) });
  });

  router.patch('/account', async (request, response) => {
    const { userId } = callerOf(response);
    await renameEverywhere(userId, parseOrRefuse(nameFields, request.body).displayName);
    response.json({ user: await readAccount(userId) });
  });

  router.delete('/account', async (_request, response) => {
    const { userId } = callerOf(response);
    await mailer.forget((await readAccount(userId)).email);
    await deleteAccount(userId, leaveAllLeagues);
    response.status(204).end();
  });

  return router;
}
