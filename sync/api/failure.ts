import { Refusal } from '@/core/protocol/errors';
import { NoConnection } from './api';

/** What to tell the user about a call that failed. */
export function failureMessage(error: unknown): string {
  const isExpected = error instanceof Refusal || error instanceof NoConnection;
  return isExpected ? error.message : 'Something went wrong. Try again.';
}

export const SHARE_FAILED = 'The file could not be shared. Free some space, then try again.';
