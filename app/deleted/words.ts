import { millisecondsInDay } from 'date-fns/constants';
import { showDay } from '@/core/text/dates';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { DeletableRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { LIMITS } from '@/core/fields/limits';
import { erasedAt, ratingsUnder, recentlyDeleted } from '@/core/reading/deleted';
import { lineageOf } from '@/core/reading/lineage';
import { fullName } from '@/core/reading/names';
import type { Surprise } from './surprises';

export function nameOf(row: DeletableRow): string {
  return row.kind === 'athlete' ? fullName(row) : row.name;
}

/** "Skill · Day one · Running". */
export function placeOf(state: LeagueState, row: DeletableRow): string {
  if (row.kind === 'athlete') {
    const bib = row.bib ?? row.walkUp?.bib;
    return joinFacts('Athlete', bib && `#${bib}`, row.ageGroup);
  }
  if (row.kind === 'tryout') return joinFacts('Tryout', showDay(row.date));
  const parents = lineageOf(state, row).slice(0, -1);
  return joinFacts(row.kind === 'event' ? 'Event' : 'Skill', ...parents.map(nameOf));
}

/** It goes with a deleted event or tryout around it, if that goes first. */
export function timeLeft(state: LeagueState, row: DeletableRow, now: number): string {
  const days = (Math.min(...lineageOf(state, row).map(erasedAt)) - now) / millisecondsInDay;
  if (days < 1) return 'Less than a day left';
  return `${countOf(Math.min(Math.round(days), LIMITS.deletedDays), 'day')} left`;
}

export function ratingsWords(count: number, isWhole: boolean): string {
  return countOf(count, 'rating') + (isWhole ? '' : ' or more');
}

/** Counts what was deleted on its own under it too, since erasing spares nothing. */
export function eraseWarning(state: LeagueState, row: DeletableRow, isWhole: boolean): string {
  const erased = recentlyDeleted(state).filter((other) =>
    lineageOf(state, other).some(({ id }) => id === row.id),
  );
  const ratings = erased.reduce((sum, one) => sum + ratingsUnder(state, one), 0);
  const others =
    erased.length > 1 ? ` and ${countOf(erased.length - 1, 'other item')} in this list` : '';
  return `${nameOf(row)} is erased for every coach, with ${ratingsWords(ratings, isWhole)}${others}. Any still waiting on a coach’s device are refused. This cannot be undone.`;
}

function editWords({ row, rescale, choice }: Surprise): string {
  if (choice) return `Removing “${choice.label}” from ${nameOf(row)}`;
  if (!rescale) return `Deleting ${nameOf(row)}`;
  const { from, to } = rescale;
  return from.kind === to.kind
    ? `Changing the scale of ${nameOf(row)} to ${to.min}–${to.max}`
    : `Making ${nameOf(row)} a ${to.kind ?? 'rating'}`;
}

export function surpriseWords(surprise: Surprise): string {
  const { hidden, shown, rescale } = surprise;
  const wayBack =
    rescale?.canUndo === false
      ? ' To get them back, first undo the later change in the editor.'
      : '';
  return `${editWords(surprise)} hid ${countOf(hidden, 'rating')}${shown > 0 ? `, ${hidden - shown} more than you were shown` : ' that you were not shown'}.${wayBack}`;
}
