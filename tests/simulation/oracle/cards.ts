import type { Book, Said } from './book';
import { childrenOf, kinOf, wereOneChild } from './children';
import { endsOf, eventsOf, skillOf, type Skill } from './form';
import { keptRoster, listing } from './list';
import { compare, factsOf, groupBy, isAside, lastWords } from './said';
import { topOf } from './scales';

/** No mean that takes it in is a number. */
export const DNF = Infinity;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => (values.length > 0 ? sum(values) / values.length : undefined);

/** A rating on today's scale, or `null` if it no longer counts. */
function worthOf({ ladder, scale, measure, choices }: Skill, { payload, scaleId }: Said) {
  const worths = ladder.worths.get(scaleId!)!;
  const { now } = worths.get(worths.size === 1 ? 0 : payload.value)!;
  if (now === null || !scale.kind) return now;
  if (scale.kind === 'choice') return pickedIn(choices, payload)[0] ?? null;
  const finished = payload.attempts.filter((one) => one !== 'DNF').sort((a, b) => a - b);
  if (measure.take !== 'mean') return finished.at(measure.lowIsBest ? 0 : -1) ?? DNF;
  return finished.length < payload.attempts.length ? DNF : mean(finished);
}

const pickedIn = (choices: Skill['choices'], { value, values = [value] }: Said['payload']) =>
  choices.flatMap((choice) => (values.includes(choice.value) ? choice.value : []));

/** What a mean counts as between the skill's ends. `rivals` are the other means of the age group. */
function pointsOf({ scale, measure, ends, stepOf }: Skill, own: number, rivals: () => number[]) {
  const [worst, best] = ends!;
  if (own === DNF) return worst;
  if (!scale.kind) return own;
  const lead = (other: number) => {
    const gap = other === DNF ? 1 : measure.lowIsBest ? other - own : own - other;
    return Math.abs(gap) < 1e-7 ? 0 : Math.sign(gap);
  };
  if (measure.byPlace)
    return worst + (best - worst) * (mean(rivals().map((other) => (lead(other) + 1) / 2)) ?? 0.5);
  if (!measure.bands) return own;
  // The limits are written lowest first.
  const reached = measure.bands
    .filter(({ limit }) => lead(limit) >= 0)
    .at(measure.lowIsBest ? 0 : -1);
  return reached ? stepOf(reached.value) : worst;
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
    return value === null
      ? []
      : { coachId: one.userId, skill: skill!, value, payload: one.payload };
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
    const kept = entered.filter((one) => !isAside(facts.asides, one));
    const listed = listing(facts, tryoutId, roster, child, kept);
    // Rule 18: only a judgement can be left out.
    const counted = [
      ...ratingsIn(
        kept.filter(counts),
        skills.filter(({ scale }) => !scale.kind),
      ),
      ...ratingsIn(
        kept,
        skills.filter(({ scale }) => scale.kind),
      ),
    ];
    const valuesOf = (skill: Skill) =>
      counted.flatMap((one) =>
        one.skill !== skill
          ? []
          : skill.scale.kind === 'choice'
            ? pickedIn(skill.choices, one.payload)
            : one.value,
      );
    /** Each of these skills that counts, with its mean held within its ends. */
    const held = (some: Skill[]) =>
      some.flatMap((skill) => {
        const { weight, ends } = skill;
        const original = skills.find(({ id }) => id === skill.id)!;
        const own = mean(valuesOf(original));
        if (!ends || !weight || own === undefined) return [];
        const rivals = (): number[] =>
          cards
            .filter((other) => other.child !== child && other.listed)
            .filter((other) => (other.listed!.ageGroup ?? '') === (listed!.ageGroup ?? ''))
            .flatMap((other) => other.meanOf(original) ?? []);
        const value = pointsOf(skill, own, rivals);
        return { weight, ends, value: [...ends, value].sort((a, b) => a - b)[1] };
      });
    return {
      child,
      listed,
      /** As the coaches see them, those that are left out too. */
      givenIn: (some: Skill[]) => ratingsIn(kept, some),
      counted,
      notes: notesIn(kept),
      /** As their writers see them, those that are set aside too. */
      ownNotes: notesIn(entered),
      valuesOf,
      meanOf: (skill: Skill) => (skill.scale.kind === 'choice' ? undefined : mean(valuesOf(skill))),
      countedWeight: () => sum(held(skills).map(({ weight }) => weight)),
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
