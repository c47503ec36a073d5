import type { Request } from 'express';
import { uuid } from '@/core/changes/schemaParts';
import { Refusal } from '@/core/protocol/errors';

/** An id from the path. What is not a UUID names nothing. */
export function idParam(request: Request, name: string = 'id'): string {
  const id = uuid.safeParse(request.params[name]).data;
  if (!id) throw new Refusal('not_found');
  return id;
}
