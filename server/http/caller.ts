import type { RequestHandler, Response } from 'express';
import { authenticate, authenticateQuickly, type Caller } from '@/server/accounts/sessions';

function requiring(check: (token: string) => Promise<Caller>): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    response.locals.caller = await check(token ?? '');
    next();
  };
}

export const requireCaller = requiring(authenticate);
export const requireCallerQuickly = requiring(authenticateQuickly);

/** Who is calling, on a route behind one of these. */
export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}
