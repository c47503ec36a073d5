import type { NextFunction, Request, Response } from 'express';
import { type Problem, problem, Refusal, statusOf } from '@/core/protocol/errors';
import { isOutage } from '@/server/utils/databaseErrors';
import { logFault } from '@/server/utils/log';

/** What to tell the caller about an error. Faults of ours are logged, and never described. */
export function problemFor(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  // Express and its body reader mark the caller's mistakes with a status.
  const status = Number((error as { status?: unknown } | undefined)?.status);
  if (status === 404) return problem('not_found');
  if (status === 413) return problem('too_large');
  if (status >= 400 && status < 500) return problem('invalid');
  const outage = isOutage(error);
  logFault(outage ? 'The database did not answer.' : 'A request failed.', error);
  return problem(outage ? 'unavailable' : 'internal');
}

export function refuseUnknownPath(): never {
  throw new Refusal('not_found');
}

/** Express knows an error handler by its four parameters. */
export function answerError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const stated = problemFor(error);
  if (response.headersSent) response.destroy();
  else response.status(statusOf(stated.code)).json({ error: stated });
}
