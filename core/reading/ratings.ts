import { evaluationKey, evaluationPrefix, leftOutField, splitEvaluationKey } from '../league/keys';
import {
  NOTE_SLOT,
  type AthleteRow,
  type EvaluationRow,
  type StoredRating,
  type TryoutRow,
} from '../league/rows';
import type { LeagueState } from '../league/state';
import { followScale } from '../skills/scaleHistory';
import { fromSent, resultOf } from '../skills/skill';
import { joinNotes } from '../text/phrases';
import { groupedBy } from '../utils/lists';
import { recordsOf, survivorOf, wereOneChild, type Child } from './children';
import { isSetAside } from './setAside';
import { setupOf, type PlacedSkill, type Setup } from './setup';

/** A rating that stands: not cleared or set aside, on today's scale, of a skill and child that are not deleted. */
export interface LiveRating {
  athleteId: string;
  coachId: string;
  skill: PlacedSkill;
  value: number;
  stored: StoredRating;
  /** Where it is kept, which may be with another of the child's records. */
  evaluation: EvaluationRow;
}

/** What stands of one coach's ratings and note for one child. */
export interface Given {
  coachId: string;
  /** As the coach sees them. */
  ratings: readonly LiveRating[];
  /** As the results have them, without a judgement that the owner left out. */
  counted: readonly LiveRating[];
  isLeftOut: boolean;
  note: EvaluationRow['note'];
  /** As the coach sees it, even if it is set aside. */
  ownNote: EvaluationRow['note'];
}

export const isJudgement = ({ skill }: LiveRating): boolean => skill.skillKind === 'rating';

type Form = Pick<Setup, 'tryout' | 'skillsBySlot'>;

/** A step on today's scale, a measure's result or a choice's value. `null` if it does not count. */
export function valueOf(skill: PlacedSkill, rating: StoredRating): number | null {
  const value = followScale(skill.history, rating.scale, rating.value);
  if (value === null || skill.skillKind === 'rating') return value;
  if (skill.skillKind === 'measure') return resultOf(skill.measure, attemptsOf(rating));
  return choicesIn(skill, rating)[0] ?? null;
}

/** The values of the words that a rating chose and the skill still has, in the form's order. */
export function choicesIn({ choices }: PlacedSkill, { value, values }: StoredRating): number[] {
  return choices.map((choice) => choice.value).filter((one) => (values ?? [value]).includes(one));
}

export function attemptsOf({ attempts, value }: StoredRating): readonly number[] {
  return attempts?.map(fromSent) ?? (value === null ? [] : [value]);
}

/** When a slot was last set or cleared. */
export function enteredAt({ ratings, note }: EvaluationRow, slot: number): number | undefined {
  return slot === NOTE_SLOT ? note?.at : ratings.find((rating) => rating.slot === slot)?.at;
}

/** Every coach's evaluations of these records in one tryout. */
export function evaluationsOf(
  state: LeagueState,
  tryoutId: string,
  records: readonly AthleteRow[],
): EvaluationRow[] {
  const prefix = evaluationPrefix(tryoutId);
  const found: EvaluationRow[] = [];
  for (const { id } of records)
    for (const one of state.under('evaluation', id)) if (one.id.startsWith(prefix)) found.push(one);
  return found;
}

/**
 * One coach's evaluations of one child's records, each cut down to the later rating of a skill.
 * A clear hides nothing, since moving a rating from one record to the other makes one.
 */
export function latestRatings(evaluations: readonly EvaluationRow[]): readonly EvaluationRow[] {
  if (evaluations.length < 2) return evaluations;
  const inOrder = [...evaluations].sort((a, b) => (a.id < b.id ? -1 : 1));
  const latest = new Map<number, StoredRating>();
  for (const rating of inOrder.flatMap(({ ratings }) => ratings)) {
    if (rating.value !== null && rating.at > (latest.get(rating.slot)?.at ?? -Infinity))
      latest.set(rating.slot, rating);
  }
  return inOrder.map((evaluation) => ({
    ...evaluation,
    ratings: evaluation.ratings.filter((rating) => latest.get(rating.slot) === rating),
  }));
}

function noteIn(evaluations: readonly EvaluationRow[]): EvaluationRow['note'] {
  const notes = evaluations.flatMap(({ note }) => (note?.text ? note : []));
  if (notes.length < 2) return notes[0];
  notes.sort((a, b) => a.at - b.at || (a.text < b.text ? -1 : 1));
  return { text: joinNotes(notes.map(({ text }) => text)), at: notes.at(-1)!.at };
}

/** Leaving a coach out covers the records that were the child's at the time, and no later merge's. */
function isLeftOut(state: LeagueState, tryout: TryoutRow, { id }: EvaluationRow): boolean {
  if (!tryout.leftOut) return false;
  const [, enteredFor, coachId] = splitEvaluationKey(id);
  return tryout.leftOut.some(
    (one) =>
      one.coachId === coachId &&
      (!one.athleteId ||
        wereOneChild(state, enteredFor, one.athleteId, tryout.stamps[leftOutField(one)]!)),
  );
}

/** The one way from evaluations to ratings. They must be one coach's, of one child in one tryout. */
function ratingsIn(
  { tryout, skillsBySlot }: Form,
  athleteId: string,
  coachId: string,
  evaluations: readonly EvaluationRow[],
): LiveRating[] {
  const found: LiveRating[] = [];
  for (const evaluation of latestRatings(evaluations)) {
    for (const stored of evaluation.ratings) {
      const skill = skillsBySlot.get(stored.slot);
      const value = skill ? valueOf(skill, stored) : null;
      if (skill && value !== null && !isSetAside(tryout, coachId, stored.at, true))
        found.push({ athleteId, coachId, skill, value, stored, evaluation });
    }
  }
  return found;
}

/** What each coach gave a child, from all of that child's evaluations in one tryout. */
export function givenTo(
  state: LeagueState,
  form: Form,
  athleteId: string,
  evaluations: readonly EvaluationRow[],
): Given[] {
  const byCoach = groupedBy(evaluations, ({ id }) => id.slice(id.lastIndexOf('/') + 1));
  return Array.from(byCoach, ([coachId, all]) => {
    const counting = all.filter((evaluation) => !isLeftOut(state, form.tryout, evaluation));
    const ratings = ratingsIn(form, athleteId, coachId, all);
    const kept = counting.length < all.length && ratingsIn(form, athleteId, coachId, counting);
    // A time or a choice is a fact, so it counts whoever recorded it.
    const counted =
      kept && [...ratings, ...kept].some(isJudgement)
        ? [...kept.filter(isJudgement), ...ratings.filter((one) => !isJudgement(one))]
        : ratings;
    const ownNote = noteIn(all);
    const note =
      ownNote && noteIn(all.filter((one) => !isSetAside(form.tryout, coachId, one.note?.at ?? 0)));
    return { coachId, ratings, counted, isLeftOut: counting.length === 0, note, ownNote };
  });
}

/** One coach's own, for a count across the list. It reads no other coach's evaluations. */
export function ratingsBy(
  state: LeagueState,
  form: Form,
  child: Child,
  coachId: string,
): readonly LiveRating[] {
  const evaluations = [child.id, ...(child.mergedIds ?? [])]
    .map((id) => state.get('evaluation', evaluationKey(form.tryout.id, id, coachId)))
    .filter((one) => !!one);
  return ratingsIn(form, child.id, coachId, evaluations);
}

/** As `givenTo`, for many children's evaluations, of which each child's must come together. */
export function givenIn(
  state: LeagueState,
  form: Form,
  evaluations: readonly EvaluationRow[],
): Given[] {
  const byRecord = groupedBy(evaluations, ({ id }) => splitEvaluationKey(id)[1]);
  const byChild = groupedBy(byRecord, ([id]) => survivorOf(state, id)?.id ?? '');
  return [...byChild].flatMap(([id, records]) => {
    const theirs = records.flatMap(([, some]) => some);
    return id ? givenTo(state, form, id, theirs) : [];
  });
}

/** What is set aside can be put back, so whatever would hide or erase it must count it. */
const withAllPutBack = (tryout: TryoutRow): TryoutRow =>
  tryout.setAside ? { ...tryout, setAside: undefined } : tryout;

/** A tryout's ratings, of the given skills or of all, even those that are left out or set aside. */
export function ratingsOfTryout(
  state: LeagueState,
  tryout: TryoutRow,
  skills: readonly PlacedSkill[] = setupOf(state, tryout).skills,
): LiveRating[] {
  const skillsBySlot = new Map(skills.map((skill) => [skill.slot, skill]));
  const form = { tryout: withAllPutBack(tryout), skillsBySlot };
  return givenIn(state, form, state.under('evaluation', tryout.id)).flatMap(
    ({ ratings }) => ratings,
  );
}

/** The ratings, in every tryout, of a record and of those that go with it. */
export function ratingsOfAthlete(state: LeagueState, athleteId: string): LiveRating[] {
  const evaluations = recordsOf(state, athleteId).flatMap(({ id }) =>
    state.under('evaluation', id),
  );
  const byTryout = groupedBy(evaluations, ({ id }) => splitEvaluationKey(id)[0]);
  return [...byTryout].flatMap(([tryoutId, theirs]) => {
    const tryout = state.get('tryout', tryoutId);
    if (!tryout || tryout.deleted) return [];
    return givenTo(state, setupOf(state, withAllPutBack(tryout)), athleteId, theirs).flatMap(
      ({ ratings }) => ratings,
    );
  });
}
