import { z } from 'zod';
import { parseOrRefuse } from '../parse';
import type { Change } from './change';
import { envelope, payloads } from './schemas';

// Ratings come by the thousand, so zod generates code for these two.
const quickEnvelope = z.compile(envelope);
const quickPayloads = {
  ...payloads,
  rating: { ...payloads.rating, upsert: z.compile(payloads.rating.upsert) },
};

/** Checks a change from outside, and keeps only the fields that it may have. */
export function parseChange(input: unknown): Change {
  const head = parseOrRefuse(quickEnvelope, input);
  const { payload } = input as { payload?: unknown };
  const schema: (typeof payloads)[Change['entity']][Change['op']] =
    quickPayloads[head.entity][head.op];
  return Object.assign(head, { payload: parseOrRefuse<unknown>(schema, payload) }) as Change;
}
