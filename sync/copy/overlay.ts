import { rulesOf, type NewChange } from '@/core/changes/change';
import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import type { Person } from '@/core/league/members';
import { lastEditedAt } from '@/core/league/stamps';
import type { LeagueState } from '@/core/league/state';
import { recordsOf } from '@/core/reading/children';
import { lineageOf } from '@/core/reading/lineage';
import { applyChange } from '@/core/rules/applyChange';
import type { LeagueChange } from '../queue/queuedChange';

/** Runs the server's rule for one of my own changes. Throws the rule's `Refusal`. */
export function applyMine(
  state: LeagueState,
  me: Person,
  change: LeagueChange,
  isLaidOver?: boolean,
): void {
  const at = Date.parse(change.payload.updatedAt);
  applyChange(
    {
      state,
      changeId: change.id,
      stamp: [at, change.id],
      userId: me.userId,
      displayName: me.displayName,
      now: at,
      isLaidOver,
      isInOtherLeague: () => false,
    },
    change,
  );
}

/** The same, but returns why it was refused, if it was. */
export function refusalOf(
  state: LeagueState,
  me: Person,
  change: LeagueChange,
  isLaidOver?: boolean,
): ErrorCode | undefined {
  try {
    applyMine(state, me, change, isLaidOver);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.problem.code;
    throw error;
  }
}

/** Lays changes over a state. One that no longer applies is left for the server to judge. */
export function layOver(state: LeagueState, me: Person, changes: readonly LeagueChange[]): void {
  for (const change of changes) {
    const { tryoutId = '' } = change.payload as { tryoutId?: string };
    const tryout =
      (rulesOf(change).setsWholeValue || change.entity === 'walkUp') &&
      state.get('tryout', tryoutId);
    if (!tryout || tryout.status === 'open') {
      refusalOf(state, me, change, true);
      continue;
    }
    // It was Open when the coach rated, and the copy may be behind. Only a verdict takes a rating off.
    const reopened = state.layer();
    reopened.put({ ...tryout, status: 'open', closedAt: undefined });
    refusalOf(reopened, me, change);
    for (const row of reopened.written()) if (row.kind !== 'tryout') state.put(row);
  }
}

/** The latest stamp that an edit would replace, or 0. */
export function replacedAt(state: LeagueState, me: Person, change: NewChange): number {
  const { payload } = change;
  const rules = rulesOf(change);
  if (rules.editedAt) {
    // What was said of the child's other records shows as theirs too.
    const records = 'athleteId' in payload ? recordsOf(state, payload.athleteId ?? '') : [];
    const places = [payload, ...records.map(({ id }) => ({ ...payload, athleteId: id }))];
    return Math.max(...places.map((place) => rules.editedAt!(state, place, me.userId)));
  }
  const row = state.row(rules.key(payload));
  if (!row || !('stamps' in row)) return 0;
  // A restore brings back the event and the tryout around it too.
  const rows = 'restore' in payload && row.kind !== 'league' ? lineageOf(state, row) : [];
  return Math.max(lastEditedAt(row), ...rows.map(({ stamps }) => stamps.deleted?.[0] ?? 0));
}
