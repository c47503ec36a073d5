import { parseOrRefuse } from '../parse';
import type { Change } from './change';
import { envelope, payloads } from './schemas';

/** Checks a change from outside, and keeps only the fields that it may have. */
export function parseChange(input: unknown): Change {
  const head = parseOrRefuse(envelope, input);
  const { payload } = input as { payload?: unknown };
  const schema: (typeof payloads)[Change['entity']][Change['op']] = payloads[head.entity][head.op];
  return { ...head, payload: parseOrRefuse<unknown>(schema, payload) } as Change;
}
