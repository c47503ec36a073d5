import { z } from 'zod';
import { ENTITIES } from '../entities/table';
import { Refusal } from '../protocol/errors';
import { parseOrRefuse } from '../fields/parse';
import { rulesOf, type Change, type Entity } from './change';
import { schemaParts, time, uuid } from './schemaParts';

const entities = Object.keys(ENTITIES) as [Entity];
const payloads = new Map(
  entities.map((entity) => [entity, rulesOf({ entity }).schemas(schemaParts)]),
);

// Ratings come by the thousand, so zod generates code for them and for the envelope.
const ratings = payloads.get('rating')!;
ratings.upsert = z.compile(ratings.upsert!);
const envelope = z.compile(
  z.object({
    id: uuid,
    entity: z.enum(entities),
    op: z.enum(['upsert', 'delete']),
    createdAt: time,
    leagueId: uuid.optional(),
  }),
);

/** Checks a change from outside, and keeps only the fields that it may have. */
export function parseChange(input: unknown): Change {
  const head = parseOrRefuse(envelope, input);
  const schema = payloads.get(head.entity)![head.op];
  if (!schema) throw new Refusal('invalid', `There is no ${head.op} for a ${head.entity}.`);
  const payload = parseOrRefuse(schema, (input as { payload?: unknown }).payload);
  return Object.assign(head, { payload }) as Change;
}
