import { joinFacts } from '../text/phrases';
import type { FormSkill } from '../forms/form';
import { rangeOf } from '../reading/skills';
import type { Scale } from '../skills/scale';
import { isTime, SECONDS, type Choice, type SkillKind } from '../skills/skill';
import type { EarlierRatings } from './bands';
import { isSame } from './isSame';
import { measureDraftOf, measureOf, withDirection, type MeasureDraft } from './measureDraft';
import {
  scaleDraftOf,
  scaleName,
  scaleOf,
  validScaleOf,
  wordScaleDraft,
  wordsOf,
  type ScaleDraft,
} from './scaleDraft';

/** The ways to score a skill. "Out of N" and "Yes or no" are presets of its own scale. */
export const METHODS = {
  tryout: { title: 'Tryout’s scale', kind: 'rating' },
  own: { title: 'Own scale', kind: 'rating' },
  outOf: { title: 'Out of N', kind: 'rating' },
  yesNo: { title: 'Yes or no', kind: 'rating' },
  time: { title: 'Time', kind: 'measure' },
  measurement: { title: 'Measurement', kind: 'measure' },
  choice: { title: 'Choice', kind: 'choice' },
} as const satisfies Record<string, { title: string; kind: SkillKind }>;

export type Method = keyof typeof METHODS;

/** How a skill is scored. What other methods need is kept, so that trying one loses nothing. */
export interface ScoringDraft {
  method: Method;
  scale: ScaleDraft;
  measure: MeasureDraft;
  choices: readonly Choice[];
  several: boolean;
}

export type FormScoring = Omit<FormSkill, 'name' | 'weight' | 'guidance' | 'rubric'>;

const YES_OR_NO = wordScaleDraft('No', 'Yes');

function outOf({ steps: { max } }: ScaleDraft): ScaleDraft {
  return { steps: { min: '0', max, step: 1 }, lowIsBest: false, words: [], wordsOnChips: false };
}

export function kindOf({ method }: Pick<ScoringDraft, 'method'>): SkillKind {
  return METHODS[method].kind;
}

function methodOf({ kind, scale, measure = {} }: FormScoring, own: ScaleDraft): Method {
  if (kind === 'measure') return isTime(measure) ? 'time' : 'measurement';
  if (kind === 'choice') return 'choice';
  if (!scale) return 'tryout';
  return isSame(own, YES_OR_NO) ? 'yesNo' : isSame(own, outOf(own)) ? 'outOf' : 'own';
}

/** What a skill becomes, if its ratings would not outlive that. 60 mph is no time. */
export function otherKindOf(was: ScoringDraft, now: ScoringDraft): string | undefined {
  const kind = kindOf(now);
  if (kind !== kindOf(was)) return kind;
  return kind === 'measure' && now.method !== was.method ? now.method : undefined;
}

/** A scale of its own starts as `tryoutScale`. */
export function scoringDraftOf(source: FormScoring, tryoutScale: Scale): ScoringDraft {
  const scale = source.scale ? scaleDraftOf(source.scale, source) : scaleDraftOf(tryoutScale);
  return {
    method: methodOf(source, scale),
    scale,
    measure: measureDraftOf(source.measure ?? {}, tryoutScale),
    choices: source.choices ?? [],
    several: !!source.several,
  };
}

export function ownScaleOf({ method, scale }: ScoringDraft): ScaleDraft | undefined {
  if (method === 'own') return scale;
  return method === 'outOf' ? outOf(scale) : method === 'yesNo' ? YES_OR_NO : undefined;
}

export function withMethod(scoring: ScoringDraft, method: Method): ScoringDraft {
  const next = { ...scoring, method };
  const isTimed = method === 'time';
  if (kindOf(next) !== 'measure' || isTimed === isTime({ unit: scoring.measure.unit })) return next;
  // A time counts with nothing more to fill in. A measurement may be a height, which should not.
  const way = isTimed ? 'place' : 'none';
  const turned = withDirection(scoring.measure, isTimed);
  return { ...next, measure: { ...turned, way, unit: isTimed ? SECONDS : '' } };
}

/** A number that is typed, and counts between the ends of `scale`. */
export function asMeasure(scoring: ScoringDraft, scale: Scale): ScoringDraft {
  return { ...scoring, method: 'measurement', measure: measureDraftOf(rangeOf(scale)) };
}

/** A value that no earlier choice of a saved skill had, or its ratings would pass to the new word. */
export function freshChoiceValue(newId: string): number {
  return [...newId].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % (2 ** 31 - 1), 0);
}

function choicesOf({ choices }: ScoringDraft): Choice[] {
  return choices.map(({ value, label }) => ({ value, label: label.trim() }));
}

/** Only what its method uses. A scale of its own must be valid. */
export function formScoringOf(scoring: ScoringDraft, earlierRatings: EarlierRatings): FormScoring {
  const kind = kindOf(scoring);
  if (kind === 'measure') return { kind, measure: measureOf(scoring.measure) };
  if (kind === 'choice')
    return { kind, choices: choicesOf(scoring), several: scoring.several || undefined };
  const own = ownScaleOf(scoring);
  if (!own) return {};
  const { stepLabels, wordsOnChips } = wordsOf(own, earlierRatings);
  return { scale: scaleOf(own), stepLabels, wordsOnChips };
}

/** Whether it can take part in the average. */
export function canCount(scoring: ScoringDraft): boolean {
  const kind = kindOf(scoring);
  return kind === 'rating' || (kind === 'measure' && scoring.measure.way !== 'none');
}

/** "Out of 10", "Time · best of 2". Empty for the tryout's scale. */
export function scoringText(scoring: ScoringDraft): string {
  const { method, scale, measure } = scoring;
  const { title } = METHODS[method];
  if (method === 'tryout') return '';
  if (method === 'yesNo') return title;
  if (method === 'outOf') return `Out of ${scale.steps.max}`;
  if (method === 'own') return validScaleOf(scale) ? scaleName(scaleOf(scale)) : title;
  if (method === 'choice') {
    const labels = choicesOf(scoring).map(({ label }) => label);
    return labels.join(' / ') || title;
  }
  const ends = `${measure.worst} to ${measure.best}`;
  return joinFacts(
    method === 'measurement' && measure.unit.trim() ? `In ${measure.unit.trim()}` : title,
    measure.attempts > 1 && `${measure.take} of ${measure.attempts}`,
    { place: 'by place', bands: 'in bands', ends, none: '' }[measure.way],
  );
}
