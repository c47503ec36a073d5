import { isScoring, type Intent } from '@/core/changes/change';
import { Refusal } from '@/core/errors';
import { sheetKey } from '@/core/league/keys';
import type { Person } from '@/core/league/members';
import { NOTE_SLOT } from '@/core/league/rows';
import { lastEditedAt } from '@/core/league/stamps';
import type { LeagueState } from '@/core/league/state';
import { enteredAt } from '@/core/reading/ratings';
import { applyChange } from '@/core/rules/applyChange';
import type { QueuedChange } from '../queue/entry';

/** Runs the server's rule for one of my own changes. Throws the rule's `Refusal`. */
export function applyMine(state: LeagueState, me: Person, change: QueuedChange): void {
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
export function layOver(state: LeagueState, me: Person, changes: readonly QueuedChange[]): void {
  for (const change of changes) {
    try {
      applyMine(state, me, change);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

/** The latest stamp that an edit would replace, or 0. */
export function replacedAt(state: LeagueState, me: Person, intent: Intent): number {
  if (!isScoring(intent)) {
    const row = state.row(intent.payload.id);
    return row && 'stamps' in row ? lastEditedAt(row) : 0;
  }
  const { tryoutId, athleteId } = intent.payload;
  const sheet = state.get('sheet', sheetKey(tryoutId, athleteId, me.userId));
  const slot =
    intent.entity === 'note' ? NOTE_SLOT : state.get('skill', intent.payload.skillId)?.slot;
  return (sheet && slot !== undefined && enteredAt(sheet, slot)) || 0;
}
