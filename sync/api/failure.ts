import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import { NoConnection } from './api';

/** What to tell the user about a call that failed. */
export function failureMessage(error: unknown): string {
  const isExpected = error instanceof Refusal || error instanceof NoConnection;
  return isExpected ? error.message : 'Something went wrong. Try again.';
}

/** For a call whose first answer was lost: the second try's refusal shows that it had worked. */
export function unlessDone(code: ErrorCode): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof Refusal && error.problem.code === code)) throw error;
  };
}

export const SHARE_FAILED = 'The file could not be shared. Free some space, then try again.';
