import type { Book, Said } from './book';
import { childrenOf, kinOf, wereOneChild } from './children';
import { endsOf, eventsOf, skillOf, type Skill } from './form';
import { keptRoster, listing } from './list';
import { compare, factsOf, groupBy, lastWords } from './said';
import { topOf } from './scales';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => (values.length > 0 ? sum(values) / values.length : undefined);

/** A rating on today's scale, or `null` if it no longer counts. */
function worthOf({ ladder, scale, measure, choices }: Skill, { payload, scaleId }: Said) {
  const worths = ladder.worths.get(scaleId!)!;
  const { now } = worths.get(worths.size === 1 ? 0 : payload.value)!;
  if (now === null || !scale.kind) return now;
  if (scale.kind === 'choice')
    return choices.some(({ value }) => value === payload.value) ? payload.value : null;
  const attempts = [...payload.attempts].sort((a, b) => a - b);
  return measure.take === 'mean' ? mean(attempts) : attempts.at(measure.lowIsBest ? 0 : -1);
}

/** Where one coach rated one skill of two of a child's records, the later rating counts. */
function ratingsIn(entered: Said[], skills: Skill[]) {
  const inTurn = [...entered].sort(
    (a, b) => a.stamp.at - b.stamp.at || compare(b.payload.athleteId, a.payload.athleteId),
  );
  const latest = new Map(inTurn.map((one) => [one.userId + one.payload.skillId, one]));
  return [...latest.values()].flatMap((one) => {
    const skill = skills.find(({ id }) => id === one.payload.skillId);
    const value: number | null = skill ? worthOf(skill, one) : null;
    return value === null ? [] : { coachId: one.userId, skill: skill!, value };
  });
}

function notesIn(entered: Said[]) {
  const notes = entered
    .filter(({ entity }) => entity === 'note')
    .sort((a, b) => a.stamp.at - b.stamp.at || compare(a.payload.text, b.payload.text));
  return new Map(
    [...groupBy(notes, ({ userId }) => userId)].map(([coachId, all]) => [
      coachId,
      all.map(({ payload }) => payload.text).join('\n'),
    ]),
  );
}

/** A tryout's form, and for each child of the league all that they were given in it. */
export function cardsOf(book: Book, tryoutId: string, facts = factsOf(book)) {
  const tryout = facts.entries.tryout.find(({ id }) => id === tryoutId)!;
  const scale = topOf(book.things.get(tryoutId)!.ladder!);
  const events = eventsOf(book, facts, tryoutId);
  const skills = events.flatMap((event) => event.skills);
  const roster = keptRoster(tryout);
  const kins = kinOf(facts);

  const standing = (...entities: string[]) =>
    lastWords(
      facts.said.filter(
        (one) => entities.includes(one.entity) && one.payload.tryoutId === tryoutId,
      ),
      ({ athleteId, skillId, coachId }, { userId }) => [athleteId, skillId, coachId ?? userId],
    ).filter(({ op, payload }) => op === 'upsert' && payload.text !== '');
  const byRecord = groupBy(standing('rating', 'note'), ({ payload }) => payload.athleteId);
  const leaveOuts = standing('leaveOut');
  const counts = ({ userId, payload }: Said) =>
    !leaveOuts.some((word) => {
      const { coachId, athleteId } = word.payload;
      return (
        coachId === userId &&
        (!athleteId || wereOneChild(kins, [athleteId, payload.athleteId], word))
      );
    });

  const cards = childrenOf(kins).map((child) => {
    const entered = child.records.flatMap(({ id }) => byRecord.get(id) ?? []);
    const counted = ratingsIn(entered.filter(counts), skills);
    const valuesOf = (skill: Skill) =>
      counted.flatMap((one) => (one.skill === skill ? one.value : []));
    /** Each of these skills that counts, with its mean held within its ends. */
    const held = (some: Skill[]) =>
      some.flatMap((skill) => {
        const { weight, ends } = skill;
        const value = mean(valuesOf(skills.find(({ id }) => id === skill.id)!));
        if (!ends || !weight || value === undefined) return [];
        return { weight, ends, value: [...ends, value].sort((a, b) => a - b)[1] };
      });
    return {
      child,
      listed: listing(facts, tryoutId, roster, child, entered),
      /** As the coaches see them, those that are left out too. */
      givenIn: (some: Skill[]) => ratingsIn(entered, some),
      counted,
      notes: notesIn(entered),
      valuesOf,
      meanOf: (skill: Skill) => (skill.scale.kind === 'choice' ? undefined : mean(valuesOf(skill))),
      averageOf(some: Skill[]) {
        const [low, high] = endsOf(scale);
        const parts = held(some);
        const placed = parts.map(
          ({ weight, value, ends: [worst, best] }) =>
            (weight * (low! * (best - value) + high! * (value - worst))) / (best - worst),
        );
        return parts[0] && sum(placed) / sum(parts.map(({ weight }) => weight));
      },
      totalOf(some: Skill[]) {
        const parts = held(some);
        return parts[0] && sum(parts.map(({ weight, value }) => weight * value));
      },
    };
  });
  return { tryout, scale, events, skills, cards };
}

export type Tryout = ReturnType<typeof cardsOf>;
export type Card = Tryout['cards'][number];

/** Whether a change of this skill's scale, or else of the tryout's, would reach a rating. */
export function isRated(book: Book, tryoutId: string, id: string) {
  const facts = factsOf(book);
  const { skills, cards } = cardsOf(book, tryoutId, facts);
  const own = facts.entries.skill.find((skill) => skill.id === id);
  const reached = own ? [skillOf(book, own)] : skills.filter(({ scale }) => !scale.isOwn);
  return cards.some(({ givenIn }) => givenIn(reached).length > 0);
}

/** The tryouts that are not deleted. */
export function tryoutsOf(book: Book, facts = factsOf(book)) {
  const standing = facts.entries.tryout.filter(({ deletion }) => !deletion);
  return standing.map(({ id }) => cardsOf(book, id, facts));
}
