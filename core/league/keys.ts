import { bibKey } from '../text/bib';
import { commitOf } from './cursor';
import type { AthleteRow, LeftOut } from './rows';

// An entity's row has the entity's id. Every other row's id is built here.

export function memberKey(leagueId: string, userId: string): string {
  return `${leagueId}/member/${userId}`;
}

export function headKey(leagueId: string): string {
  return `${leagueId}/head`;
}

export function commitKey(leagueId: string, cursor: string): string {
  return `${leagueId}/commit/${commitOf(cursor)}`;
}

export function receiptKey(leagueId: string, changeId: string): string {
  return `${leagueId}/receipt/${changeId}`;
}

/** Exists while any rating or note of this coach's has a receipt. Otherwise none is looked for. */
export function ratingReceiptsKey(leagueId: string, userId: string): string {
  return `${leagueId}/receipts/${userId}`;
}

/** How the ids of a tryout's evaluations and check-ins begin, or of one athlete's in it. */
export function evaluationPrefix(tryoutId: string, athleteId?: string): string {
  return athleteId ? `${tryoutId}/${athleteId}/` : `${tryoutId}/`;
}

export function evaluationKey(tryoutId: string, athleteId: string, coachId: string): string {
  return evaluationPrefix(tryoutId, athleteId) + coachId;
}

export function checkInKey(tryoutId: string, athleteId: string): string {
  return `${evaluationPrefix(tryoutId, athleteId)}checkIn`;
}

export function listKey(tryoutId: string): string {
  return `${evaluationPrefix(tryoutId)}list`;
}

export function splitEvaluationKey(
  key: string,
): [tryoutId: string, athleteId: string, coachId: string] {
  return key.split('/') as [string, string, string];
}

/** What `state.under` takes to skip a tryout's or event's deleted children or, with no id, deleted tryouts. */
export function undeletedIn(parentId = ''): string {
  return `${parentId}/undeleted`;
}

/** What `state.under` takes to find the walk-ups who were added under one bib. */
export function walkUpsWith(worn: NonNullable<AthleteRow['walkUp']>): string {
  return `${worn.tryoutId}${worn.turn ?? ''}/${bibKey(worn)}`;
}

/** The same for those whom one coach added. */
export function walkUpsBy(coachId: string): string {
  return `${coachId}/walkUps`;
}

/** The name of a leave-out's stamp on its tryout. */
export function leftOutField({ coachId, athleteId = '' }: LeftOut): string {
  return `leftOut/${coachId}/${athleteId}`;
}

export function setAsideField({ coachId }: { coachId: string }): string {
  return `setAside/${coachId}`;
}
