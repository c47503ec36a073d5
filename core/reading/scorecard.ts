import type { MemberRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { averageOf, totalOf, worthOf, type BySkill, type Total } from './average';
import { coachRatingsOf, type CoachRatings } from './coaches';
import { attemptsOf, choicesIn } from './ratings';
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
  /** Where I chose more than one word. */
  myChoices: readonly (readonly number[] | undefined)[];
  /** The mean over the coaches who are not left out, in the skill's own units. A choice has none. */
  means: readonly (number | undefined)[];
  /** What each of those counts as, along its skill's range. Averages and totals are made of these. */
  worths: BySkill;
  /** In results: how many decimals each measure shows, the same for the whole age group. */
  decimals?: BySkill;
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

/** One athlete alone. A measure that counts by place is worth nothing until `withPlaces`. */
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
  const { skills } = setup;
  const mine = skills.map((): number | undefined => undefined);
  const myAttempts: (readonly number[])[] = [];
  const myChoices: (readonly number[])[] = [];
  const chosen: number[][] = [];
  const sums = skills.map(() => 0);
  const coachCounts = skills.map(() => 0);
  const otherNotes: CoachNote[] = [];
  let myNote = '';

  for (const { coach, coachId, ratings, counted, note, ownNote } of byCoach) {
    if (coachId === myId) myNote = ownNote?.text ?? '';
    else if (note?.text.trim())
      otherNotes.push({ coachId, coachName: coach.displayName, text: note.text });
    for (const { skill, value, stored } of coachId === myId ? ratings : []) {
      mine[skill.index] = value;
      if (skill.skillKind === 'measure') myAttempts[skill.index] = attemptsOf(stored);
      else if (stored.values) myChoices[skill.index] = choicesIn(skill, stored);
    }
    for (const { skill, value, stored } of counted) {
      if (skill.skillKind === 'choice')
        (chosen[skill.index] ??= []).push(...choicesIn(skill, stored));
      sums[skill.index]! += value;
      coachCounts[skill.index]! += 1;
    }
  }

  const means = coachCounts.map((count, index) =>
    count && !chosen[index] ? sums[index]! / count : undefined,
  );
  return {
    mine,
    myAttempts,
    myChoices,
    means,
    coachCounts,
    chosen,
    ...scoreOf(setup, means),
    isRatedByAnyone: coachCounts.some((count) => count > 0),
    myNote,
    otherNotes,
  };
}

function scoreOf(
  { tryout, scale, skills }: Setup,
  means: BySkill,
  places?: BySkill,
): Pick<Scorecard, 'worths' | 'average' | 'total' | 'isPartial'> {
  const worths = skills.map((skill) => worthOf(skill, means[skill.index], places?.[skill.index]));
  const average = averageOf(scale, skills, worths);
  const isPartial =
    average !== undefined &&
    skills.some(
      ({ weight, range, isOptional, index }) =>
        weight > 0 && range && !isOptional && means[index] === undefined,
    );
  return { worths, average, total: tryout.total ? totalOf(skills, worths) : undefined, isPartial };
}

/** The scorecard once the athlete's places in their age group are known. */
export function withPlaces(setup: Setup, card: Scorecard, places?: BySkill): Scorecard {
  return places?.length ? { ...card, ...scoreOf(setup, card.means, places) } : card;
}
