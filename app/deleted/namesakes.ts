import type { NewChange } from '@/core/changes/change';
import { freeName } from '@/core/editing/draft';
import { LIMITS } from '@/core/fields/limits';
import type { DeletableRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { lineageOf } from '@/core/reading/lineage';
import { eventsOf, skillsOf, tryoutOf } from '@/core/reading/setup';
import { fold } from '@/core/text/fold';

/** What to ask if restoring would give coaches two rows of one name, and the changes that part them. */
export function namesakeOf(
  state: LeagueState,
  restored: DeletableRow,
): { message: string; changes: NewChange[] } | undefined {
  const clashes = lineageOf(state, restored).flatMap((row) => {
    if (!row.deleted || (row.kind !== 'event' && row.kind !== 'skill')) return [];
    const { kind: entity, id } = row;
    const others =
      row.kind === 'skill' ? skillsOf(state, row.eventId) : eventsOf(state, row.tryoutId);
    if (!others.some((other) => fold(other.name) === fold(row.name))) return [];
    const taken = `Another ${entity} is now named “${row.name}”.`;
    // A closed tryout takes no edit of a name.
    if (tryoutOf(state, row).status === 'closed')
      return { message: `${taken} Results will show both.`, changes: [] };
    const name = freeName(others, (number) => {
      const ending = ` (restored${number > 1 ? ` ${number}` : ''})`;
      return row.name.slice(0, LIMITS.skillName - ending.length) + ending;
    });
    const changes = [{ entity, op: 'upsert', payload: { id, name } } as NewChange];
    return { message: `${taken} This one comes back as “${name}”, with its ratings.`, changes };
  });
  if (clashes.length === 0) return undefined;
  const message = clashes.map((clash) => clash.message).join(' ');
  return { message, changes: clashes.flatMap(({ changes }) => changes) };
}
