import { raw, type Request, type RequestHandler } from 'express';
import { Refusal } from '@/core/protocol/errors';
import { parseJsonObject } from './parseJson';

/** Room for any one entity; only a batch of changes needs more. */
const USUAL_BYTES = 64 * 1024;

function parseBody(request: Request): object {
  const bytes = request.body as Buffer | undefined;
  if (!bytes?.length) return {};
  if (!request.is('json')) {
    throw new Refusal('invalid', 'Send the body with Content-Type: application/json.');
  }
  return parseJsonObject(bytes);
}

/**
 * Sets `request.body` to an object, an empty one if nothing was sent. The limit also holds after
 * inflating. A body that an earlier `jsonBody` has read is left alone.
 */
export function jsonBody(maxBytes: number = USUAL_BYTES): RequestHandler {
  const readBytes = raw({ limit: maxBytes, type: () => true });
  return async (request, response, next) => {
    if (request.body === undefined) {
      // The reader would wait for the whole upload before saying so.
      if (Number(request.headers['content-length']) > maxBytes) throw new Refusal('too_large');
      await new Promise<void>((resolve, reject) =>
        readBytes(request, response, (error?: unknown) => (error ? reject(error) : resolve())),
      );
      request.body = parseBody(request);
    }
    next();
  };
}
