import { Refusal } from '../errors';
import { requireMember } from '../league/members';
import type { LeagueState } from '../league/state';
import type { PullRequest } from '../wire';
import { wasRestored } from './commit';

export function cursorsOf({ after, known }: PullRequest): string[] {
  return known ? [after, known] : [after];
}

/**
 * A restore is reported before membership is checked, so that a coach who joined since the backup
 * sets their ratings aside to send again, and does not wipe them as a removed coach would.
 */
export function requirePullable(state: LeagueState, userId: string, request: PullRequest): void {
  if (wasRestored(state, cursorsOf(request))) throw new Refusal('unknown_cursor');
  requireMember(state, userId);
}
