import type { MemberRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { fold } from '../text/fold';
import { recordsOf } from './children';
import { evaluationsOf, givenTo, type Given } from './ratings';
import type { Setup } from './setup';

export interface CoachRatings extends Given {
  coach: MemberRow;
}

/** In an order that every device agrees on, with namesakes and former coaches numbered. */
export function namedApart(unsorted: readonly MemberRow[]): MemberRow[] {
  const joined = ({ since, firstJoinedAt = since }: MemberRow): number => firstJoinedAt;
  const members = [...unsorted].sort((a, b) => joined(a) - joined(b) || (a.id < b.id ? -1 : 1));
  const given = members.map(({ displayName }) => fold(displayName));
  const taken = new Set(given);
  return members.map((member, index) => {
    if (given.indexOf(given[index]!) === given.lastIndexOf(given[index]!)) return member;
    for (let number = 1; ; number++) {
      const displayName = `${member.displayName} (${number})`;
      if (taken.has(fold(displayName))) continue;
      taken.add(fold(displayName));
      return { ...member, displayName };
    }
  });
}

/** The league's members, past and present. */
export function coachesOf(state: LeagueState): MemberRow[] {
  return namedApart(state.all('member'));
}

/** One for each of these coaches who has a rating of the child or a note, in their order. */
export function coachRatingsOf(
  state: LeagueState,
  setup: Setup,
  coaches: readonly MemberRow[],
  athleteId: string,
): CoachRatings[] {
  const evaluations = evaluationsOf(state, setup.tryout.id, recordsOf(state, athleteId));
  const all = givenTo(state, setup, athleteId, evaluations);
  const byCoach = new Map(all.map((given) => [given.coachId, given]));
  return coaches.flatMap((coach) => {
    const given = byCoach.get(coach.userId);
    return given && (given.ratings.length > 0 || isCounted(given) || given.ownNote)
      ? { ...given, coach }
      : [];
  });
}

export const isCounted = ({ counted }: Given): boolean => counted.length > 0;
