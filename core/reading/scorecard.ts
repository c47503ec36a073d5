import { evaluationPrefix } from '../league/keys';
import type { MemberRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { valueOf } from './ratings';
import type { Setup } from './setup';

export interface CoachNote {
  coachId: string;
  coachName: string;
  text: string;
}

/** One athlete in one tryout, as one coach sees them. Lists go by the skill's `index`. */
export interface Scorecard {
  mine: readonly (number | undefined)[];
  /** The mean of every coach's rating. */
  means: readonly (number | undefined)[];
  coachCounts: readonly number[];
  average: number | undefined;
  /** Whether the average leaves out a skill that counts, because nobody has rated it. */
  isPartial: boolean;
  isRatedByAnyone: boolean;
  myNote: string;
  otherNotes: readonly CoachNote[];
}

/** Σ(w·m)/Σw over the rated skills, or `undefined` if none of them has any weight. */
function weightedAverage(
  skills: readonly { weight: number }[],
  means: readonly (number | undefined)[],
): number | undefined {
  let total = 0;
  let weights = 0;
  skills.forEach(({ weight }, index) => {
    const mean = means[index];
    if (mean === undefined) return;
    total += weight * mean;
    weights += weight;
  });
  return weights > 0 ? total / weights : undefined;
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
  const { tryout, skills, skillsBySlot } = setup;
  const prefix = evaluationPrefix(tryout.id, athleteId);
  const mine = skills.map((): number | undefined => undefined);
  const sums = skills.map(() => 0);
  const coachCounts = skills.map(() => 0);
  const otherNotes: CoachNote[] = [];
  let myNote = '';

  for (const { userId, displayName } of members) {
    const evaluation = state.get('evaluation', prefix + userId);
    if (!evaluation) continue;
    const text = evaluation.note?.text ?? '';
    if (userId === myId) myNote = text;
    else if (text.trim()) otherNotes.push({ coachId: userId, coachName: displayName, text });
    for (const mark of evaluation.marks) {
      const index = skillsBySlot.get(mark[0])?.index;
      const value = valueOf(tryout, mark);
      if (index === undefined || value === null) continue;
      sums[index]! += value;
      coachCounts[index]! += 1;
      if (userId === myId) mine[index] = value;
    }
  }

  const means = coachCounts.map((count, index) => (count ? sums[index]! / count : undefined));
  const average = weightedAverage(skills, means);
  const isPartial =
    average !== undefined && skills.some(({ weight, index }) => weight > 0 && !coachCounts[index]);
  const isRatedByAnyone = coachCounts.some((count) => count > 0);
  return { mine, means, coachCounts, average, isPartial, isRatedByAnyone, myNote, otherNotes };
}
