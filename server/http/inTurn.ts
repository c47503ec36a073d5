import type { Request, RequestHandler, Response } from 'express';

/** Holds each request until the earlier ones with the same key have been answered. */
export function inTurn(keyOf: (request: Request, response: Response) => string): RequestHandler {
  const lastInLine = new Map<string, Promise<unknown>>();
  return async (request, response, next) => {
    // A response that has closed already would hold the line for ever.
    if (response.closed) return;
    const key = keyOf(request, response);
    const ahead = lastInLine.get(key);
    const mine = Promise.all([ahead, new Promise((resolve) => response.once('close', resolve))]);
    lastInLine.set(key, mine);
    void mine.then(() => lastInLine.get(key) === mine && lastInLine.delete(key));
    await ahead;
    if (!response.closed) next();
  };
}
