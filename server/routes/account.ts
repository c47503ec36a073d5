import { Router } from 'express';
import { deleteAccount, type LeaveAllLeagues, readAccount } from '@/server/accounts/accounts';
import { endSession } from '@/server/accounts/sessions';
import { callerOf } from '@/server/http/caller';

export function accountRoutes(leaveAllLeagues: LeaveAllLeagues): Router {
  const router = Router();

  router.post('/auth/logout', async (_request, response) => {
    await endSession(callerOf(response).sessionId);
    response.status(204).end();
  });

  router.get('/account', async (_request, response) => {
    response.json({ user: await readAccount(callerOf(response).userId) });
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(callerOf(response).userId, leaveAllLeagues);
    response.status(204).end();
  });

  return router;
}
