import type { z } from 'zod';
import { Refusal } from '../protocol/errors';

/** Returns the parsed input, or refuses it as `invalid`, naming the first field at fault. */
export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
  // Our own messages are sentences that name their field; zod's stock ones are not.
  const isSentence = message.endsWith('.');
  throw new Refusal(
    'invalid',
    isSentence || path.length === 0 ? message : `${path.join('.')}: ${message}`,
  );
}
