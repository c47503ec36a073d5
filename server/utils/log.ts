import pino from 'pino';

/** Give it fixed sentences and counts only: nothing that a user typed, and no URL or token. */
export const log = pino({ base: undefined, timestamp: pino.stdTimeFunctions.isoTime });

/** What an error can safely say. Its message is left out, since drivers quote the values at fault. */
function describeFault(error: unknown): { type: string; code?: unknown; at?: string[] } {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '' } = error;
  const at = stack.replace(message, '').match(/(?<=^ {4}at ).*/gm) ?? [];
  return { type: name, code: 'code' in error ? error.code : undefined, at };
}

export function logFault(sentence: string, error: unknown): void {
  log.error({ fault: describeFault(error) }, sentence);
}
