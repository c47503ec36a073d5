import { isScoring, type NewChange } from '@/core/changes/change';
import { Refusal } from '@/core/errors';
import { evaluationKey } from '@/core/league/keys';
import type { Person } from '@/core/league/members';
import { NOTE_SLOT } from '@/core/league/rows';
import { lastEditedAt } from '@/core/league/stamps';
import type { LeagueState } from '@/core/league/state';
import { enteredAt } from '@/core/reading/ratings';
import { applyChange } from '@/core/rules/applyChange';
import type { LeagueChange } from '../queue/queuedChange';

/** Runs the server's rule for one of my own changes. Throws the rule's `Refusal`. */
export function applyMine(state: LeagueState, me: Person, change: LeagueChange): void {
  const at = Date.parse(change.payload.updatedAt);
  applyChange(
    {
      state,
      changeId: change.id,
      stamp: [at, change.id],
      userId: me.userId,
      displayName: me.displayName,
      deviceId: '',
      now: at,
      commit: 0,
      isInOtherLeague: () => false,
    },
    change,
  );
}

/** Lays changes over a state. One that no longer applies is left for the server to judge. */
export function layOver(state: LeagueState, me: Person, changes: readonly LeagueChange[]): void {
  for (const change of changes) {
    try {
      applyMine(state, me, change);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

/** The latest stamp that an edit would replace, or 0. */
export function replacedAt(state: LeagueState, me: Person, change: NewChange): number {
  if (!isScoring(change)) {
    const row = state.row(change.payload.id);
    return row && 'stamps' in row ? lastEditedAt(row) : 0;
  }
  const { tryoutId, athleteId } = change.payload;
  const evaluation = state.get('evaluation', evaluationKey(tryoutId, athleteId, me.userId));
  const slot =
    change.entity === 'note' ? NOTE_SLOT : state.get('skill', change.payload.skillId)?.slot;
  return (evaluation && slot !== undefined && enteredAt(evaluation, slot)) || 0;
}
