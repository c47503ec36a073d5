import type { MemberRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { averageOf, totalOf, type Total } from './average';
import { coachRatingsOf, type CoachRatings } from './coaches';
import { attemptsOf } from './ratings';
import type { Setup } from './setup';

export interface CoachNote {
  coachId: string;
  coachName: string;
  text: string;
}

/** One athlete in one tryout, as one coach sees them. Lists go by the skill's `index`. */
export interface Scorecard {
  /** My step, my result for a measure, or my choice's value. */
  mine: readonly (number | undefined)[];
  myAttempts: readonly (readonly number[] | undefined)[];
  /** The mean over the coaches who are not left out, in the skill's own units. A choice has none. */
  means: readonly (number | undefined)[];
  coachCounts: readonly number[];
  /** For a choice, what each of those coaches chose. */
  chosen: readonly (readonly number[] | undefined)[];
  average: number | undefined;
  /** On a points sheet. */
  total: Total | undefined;
  /** Whether the average leaves out a skill that counts, because nobody has rated it. */
  isPartial: boolean;
  isRatedByAnyone: boolean;
  myNote: string;
  otherNotes: readonly CoachNote[];
}

/** Rounds halves up, as a person would: `toFixed` makes 4.35 into 4.3. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale + 1e-9) / scale;
}

/** An average or mean as the screens show it. */
export function formatAverage(value: number | undefined): string {
  return value === undefined ? '–' : roundTo(value, 1).toFixed(1);
}

export function scorecardOf(
  state: LeagueState,
  setup: Setup,
  members: readonly MemberRow[],
  athleteId: string,
  myId: string,
): Scorecard {
  return scorecardFrom(setup, coachRatingsOf(state, setup, members, athleteId), myId);
}

export function scorecardFrom(
  setup: Setup,
  byCoach: readonly CoachRatings[],
  myId = '',
): Scorecard {
  const { tryout, skills } = setup;
  const mine = skills.map((): number | undefined => undefined);
  const myAttempts: (readonly number[])[] = [];
  const chosen: number[][] = [];
  const sums = skills.map(() => 0);
  const coachCounts = skills.map(() => 0);
  const otherNotes: CoachNote[] = [];
  let myNote = '';

  for (const { coach, coachId, ratings, counted, note } of byCoach) {
    if (coachId === myId) myNote = note?.text ?? '';
    else if (note?.text.trim())
      otherNotes.push({ coachId, coachName: coach.displayName, text: note.text });
    for (const { skill, value, stored } of coachId === myId ? ratings : []) {
      mine[skill.index] = value;
      if (skill.skillKind === 'measure') myAttempts[skill.index] = attemptsOf(stored);
    }
    for (const { skill, value } of counted) {
      if (skill.skillKind === 'choice') (chosen[skill.index] ??= []).push(value);
      sums[skill.index]! += value;
      coachCounts[skill.index]! += 1;
    }
  }

  const means = coachCounts.map((count, index) =>
    count && !chosen[index] ? sums[index]! / count : undefined,
  );
  const average = averageOf(setup.scale, skills, means);
  const total = tryout.total ? totalOf(skills, means) : undefined;
  const isPartial =
    average !== undefined &&
    skills.some(
      ({ weight, range, isOptional, index }) =>
        weight > 0 && range && !isOptional && !coachCounts[index],
    );
  const isRatedByAnyone = coachCounts.some((count) => count > 0);
  return {
    mine,
    myAttempts,
    means,
    coachCounts,
    chosen,
    average,
    total,
    isPartial,
    isRatedByAnyone,
    myNote,
    otherNotes,
  };
}
