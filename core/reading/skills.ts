import type { EventRow, ScaleWords, SkillRow, TryoutRow } from '../league/rows';
import { convertValue, isTurned, scaleValues, type Scale } from '../skills/scale';
import {
  followScale,
  historyOf,
  isTryoutsScale,
  latestScale,
  type ScaleHistory,
  type ScaleVersion,
} from '../skills/scaleHistory';
import type { Choice, Measure, RubricBand, SkillKind, StepLabel } from '../skills/skill';

/** A scale's words, for today's steps. */
export interface Labels {
  lowLabel?: string;
  highLabel?: string;
  stepLabels?: readonly StepLabel[];
  wordsOnChips?: boolean;
}

export interface Range {
  worst: number;
  best: number;
}

/** A skill as it is scored today. */
export interface PlacedSkill extends Omit<SkillRow, keyof ScaleWords> {
  /** Its place among all of the tryout's skills, and so in a scorecard's lists. */
  index: number;
  skillKind: SkillKind;
  history: ScaleHistory;
  /** Its own scale or the tryout's. Only a rating uses the steps, but every kind has the id. */
  scale: ScaleVersion;
  isOnTryoutsScale: boolean;
  labels: Labels;
  rubric: readonly RubricBand[];
  measure: Measure;
  choices: readonly Choice[];
  /** The ends between which it counts, if it does. Bands and places count on the tryout's scale. */
  range: Range | undefined;
  /** On a points sheet, whether its points are typed, and so cannot lie outside that range. */
  isPoints: boolean;
  /** Whether its event is for some athletes only. */
  isOptional: boolean;
}

const POINTS = /^(points?|pts?\.?)?$/i;

export function rangeOf({ min, max, lowIsBest }: Scale): Range {
  return lowIsBest ? { worst: max, best: min } : { worst: min, best: max };
}

export function heldWithin({ worst, best }: Range, value: number): number {
  return Math.min(Math.max(worst, best), Math.max(Math.min(worst, best), value));
}

export function rangeOfMeasure(measure: Measure, tryoutScale: Scale): Range | undefined {
  const { worst, best, bands, byPlace } = measure;
  if (bands || byPlace) return rangeOf(tryoutScale);
  return worst === undefined || best === undefined ? undefined : { worst, best };
}

/** A band's step on another scale. One that is turned round always converts, so the best stay best. */
export function bandStep(step: number, from: Scale, to: Scale, converts: boolean): number {
  return converts || isTurned(from, to)
    ? convertValue(heldWithin(rangeOf(from), step), from, to)
    : heldWithin(rangeOf(to), step);
}

/** The steps of its bands follow the changes of the tryout's scale since they were written. */
function measureToday({ scales }: TryoutRow, { measure = {}, bandsScaleId }: SkillRow): Measure {
  if (!measure.bands) return measure;
  const today = latestScale(scales);
  const at = scales.findIndex(({ id }) => id === bandsScaleId);
  const written = scales[at] ?? today;
  const bands = measure.bands.map(({ limit, value }) => {
    const followed = isTurned(written, today) ? null : followScale(scales, at, value);
    return { limit, value: bandStep(followed ?? value, written, today, false) };
  });
  return { ...measure, bands };
}

/** Where each band lies today. Of two that a conversion brings onto one step, the lower keeps it. */
function followBands(
  history: ScaleHistory,
  bands: readonly RubricBand[],
  writtenOn = 0,
): RubricBand[] {
  const steps = history[writtenOn] ? scaleValues(history[writtenOn]) : [];
  const taken = new Set<number | null>([null]);
  return [...bands]
    .sort((a, b) => a.from - b.from)
    .flatMap(({ from, to, text }) => {
      const today = steps
        .filter((step) => step >= from && step <= to)
        .map((step) => followScale(history, writtenOn, step))
        .filter((step): step is number => !taken.has(step));
      for (const step of today) taken.add(step);
      return today.length > 0 ? { from: Math.min(...today), to: Math.max(...today), text } : [];
    })
    .sort((a, b) => a.from - b.from);
}

export function labelsOf(row: TryoutRow | SkillRow, history: ScaleHistory): Labels {
  const bands = row.stepLabels?.map(({ value, label }) => ({
    from: value,
    to: value,
    text: label,
  }));
  return {
    ...(row.kind === 'tryout' && { lowLabel: row.lowLabel, highLabel: row.highLabel }),
    stepLabels:
      bands &&
      followBands(history, bands, row.stepLabelsOn).map(({ from, text }) => ({
        value: from,
        label: text,
      })),
    wordsOnChips: row.wordsOnChips,
  };
}

export function placeSkill(
  tryout: TryoutRow,
  event: EventRow,
  skill: SkillRow,
  index: number,
): PlacedSkill {
  const history = historyOf(tryout, skill);
  const scale = latestScale(history);
  const isOnTryoutsScale = isTryoutsScale(scale);
  const { choices = [] } = skill;
  const measure = measureToday(tryout, skill);
  const measured = scale.kind === 'measure' && rangeOfMeasure(measure, latestScale(tryout.scales));
  return {
    ...skill,
    ...{ index, history, scale, isOnTryoutsScale, measure, choices },
    several: scale.kind === 'choice' ? skill.several : undefined,
    skillKind: scale.kind ?? 'rating',
    labels: isOnTryoutsScale ? labelsOf(tryout, tryout.scales) : labelsOf(skill, history),
    rubric: skill.rubric && !scale.kind ? followBands(history, skill.rubric, skill.rubricOn) : [],
    range: scale.kind ? measured || undefined : rangeOf(scale),
    isPoints: !!tryout.total && measure.best !== undefined && POINTS.test(measure.unit ?? ''),
    isOptional: event.optional === true,
  };
}
