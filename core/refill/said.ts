import type { Entity, NewChange } from '../changes/change';
import type { Op } from '../entities/entity';
import type { Stamp } from '../league/stamps';

/** A change that is read back out of a row, with the stamp that the row keeps of it. */
export type Said = NewChange & { stamp: Stamp };

export function say(stamp: Stamp, entity: Entity, payload: object, op: Op = 'upsert'): Said {
  return { stamp, entity, op, payload } as Said;
}

/** The change's id that a stamp holds, even one that was pulled back. A migration's may hold none. */
export function idIn(tie: string): string | undefined {
  return /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/.exec(tie)?.[0];
}
