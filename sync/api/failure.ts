import { Refusal } from '@/core/errors';
import { NoConnection } from './api';

/** What to tell the user about a call that failed. */
export function failureMessage(error: unknown): string {
  const isExpected = error instanceof Refusal || error instanceof NoConnection;
  return isExpected ? error.message : 'Something went wrong. Try again.';
}
