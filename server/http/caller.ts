import type { NextFunction, Request, Response } from 'express';
import { authenticate, type Caller } from '@/server/accounts/sessions';

export async function requireCaller(
  request: Request,
  response: Response,
  next: NextFunction,
): Promise<void> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  response.locals.caller = await authenticate(token ?? '');
  next();
}

/** Who is calling, on a route behind `requireCaller`. */
export function callerOf(response: Response): Caller {
  return response.locals.caller as Caller;
}
