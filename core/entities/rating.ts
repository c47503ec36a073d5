import { Refusal } from '../protocol/errors';
import { evaluationKey } from '../league/keys';
import type { EvaluationRow, SkillRow, StoredRating, TryoutRow } from '../league/rows';
import { LIMITS } from '../fields/limits';
import { requireOpen } from '../rules/closing';
import { find, required, type Edit } from '../rules/edit';
import { enter, lastEnteredAt, othersHolding } from '../rules/evaluating';
import { isOnScale } from '../skills/scale';
import { historyOf, namesOfScale, scaleMeant } from '../skills/scaleHistory';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ z, byAthlete, listOf, measured, uuid }) => ({
  upsert: byAthlete.extend({
    skillId: uuid,
    value: z.number().optional(),
    attempts: listOf(measured.or(z.literal('DNF')), LIMITS.attempts).optional(),
    values: listOf(z.number(), LIMITS.choices).optional(),
    scaleId: uuid.optional(),
    sameStepsAs: uuid.optional(),
  }),
  delete: byAthlete.extend({ skillId: uuid }),
})) satisfies Schemas;

type Upsert = PayloadIn<typeof schemas, 'upsert'>;

type Entered = Pick<StoredRating, 'value' | 'attempts' | 'values'>;

// A rating that names its scale may be from before the owner allowed fewer attempts or choices.

function toChoice(skill: SkillRow, sent: Upsert): Entered {
  const values = [...new Set(sent.values ?? [required(sent.value, 'A value')])];
  const value = required(values[0], 'A value');
  if (!values.every((one) => skill.offered?.includes(one)))
    throw new Refusal('off_scale', 'That is not one of the choices.');
  if (values.length === 1) return { value };
  if (!sent.scaleId && !skill.several) throw new Refusal('invalid', 'This skill takes one choice.');
  return { value, values };
}

function toMeasure(skill: SkillRow, sent: Upsert): Entered {
  const { attempts = [required(sent.value, 'A value')] } = sent;
  const first = required(attempts[0], 'A value');
  const most = (!sent.scaleId && skill.measure?.attempts) || LIMITS.attempts;
  if (attempts.length > most) {
    throw new Refusal('invalid', `That is more attempts than the ${most} that this measure takes.`);
  }
  if (first === 'DNF') return { value: 0, attempts };
  if (Math.abs(first) > LIMITS.measureValue)
    throw new Refusal('invalid', 'A measure is at most a million.');
  return attempts.length > 1 ? { value: first, attempts } : { value: first };
}

function toStored(tryout: TryoutRow, skill: SkillRow, at: number, sent?: Upsert): StoredRating {
  const { slot } = skill;
  const history = historyOf(tryout, skill);
  const scaleId = scaleMeant(history, sent ?? {});
  const scale = history.findLastIndex(({ id }) => id === scaleId);
  if (!sent) return { slot, value: null, at, scale };

  const madeOn = history[scale];
  if (!madeOn) throw new Refusal('unknown_scale');
  if (sent.attempts && madeOn.kind !== 'measure')
    throw new Refusal('invalid', 'Only a measure takes attempts.');
  if (sent.values && madeOn.kind !== 'choice')
    throw new Refusal('invalid', 'Only a choice takes several values.');
  if (madeOn.kind)
    return { slot, at, scale, ...(madeOn.kind === 'choice' ? toChoice : toMeasure)(skill, sent) };
  const value = required(sent.value, 'A value');
  if (!isOnScale(madeOn, value)) throw new Refusal('off_scale');
  return { slot, value, at, scale };
}

/** Sets the caller's rating or, with nothing `sent`, clears it. */
function rate(edit: Edit, place: PayloadIn<typeof schemas>, sent?: Upsert): void {
  const tryout = find(edit, 'tryout', place.tryoutId);
  const skill = find(edit, 'skill', place.skillId);
  if (skill.tryoutId !== tryout.id)
    throw new Refusal('invalid', 'That skill belongs to another tryout.');
  enter(edit, place, skill.slot, ({ ratings }) => ({
    ratings: [
      ...ratings.filter(({ slot }) => slot !== skill.slot),
      toStored(tryout, skill, edit.stamp[0], sent),
    ],
  }));
}

export const rating: EntityRules<typeof schemas> = {
  schemas,
  writer: 'member',
  key: ({ tryoutId, athleteId, skillId }) => `${tryoutId}/${athleteId}/${skillId}`,
  names: ({ tryoutId, athleteId, skillId }) => [tryoutId, athleteId, skillId],
  onlyRow: ({ tryoutId, athleteId }, userId) => evaluationKey(tryoutId, athleteId, userId),
  setsWholeValue: true,
  editedAt: (state, payload, userId) =>
    lastEnteredAt(state, payload, userId, state.get('skill', payload.skillId)?.slot),

  prepare(state, payload: Upsert, userId) {
    const tryout = state.get('tryout', payload.tryoutId);
    const skill = state.get('skill', payload.skillId);
    if (!tryout || !skill) return [payload];
    requireOpen(tryout);
    if ((payload.value ?? payload.attempts ?? payload.values) === undefined) {
      const holds = ({ ratings }: EvaluationRow): boolean =>
        ratings.some(({ slot, value }) => slot === skill.slot && value !== null);
      const others = othersHolding(state, payload, userId, holds);
      return [payload, ...others.map((place) => ({ ...payload, ...place }))];
    }
    if (payload.scaleId) return [payload];
    return [{ ...payload, ...namesOfScale(tryout.scales, historyOf(tryout, skill)) }];
  },

  upsert: (edit, payload) => rate(edit, payload, payload),
  delete: (edit, payload) => rate(edit, payload),
};
