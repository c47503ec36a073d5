import { Router } from 'express';
import { Refusal } from '@/core/protocol/errors';
import { isDatabaseReady } from '@/server/config/database';

export function healthRoutes(): Router {
  return Router().get('/health', async (_request, response) => {
    if (!(await isDatabaseReady())) throw new Refusal('unavailable');
    response.json({ status: 'ok' });
  });
}
