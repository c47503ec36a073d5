import { bandStep, rangeOf } from '../reading/skills';
import { measureText, parseMeasure } from '../scoring/measures';
import { DEFAULT_SCALE, type Scale } from '../skills/scale';
import { isLowBest, meritOf, type Measure } from '../skills/skill';
import type { Placing } from './bands';
import { plainScale } from './scaleDraft';

/** How a measure counts. */
export type Way = 'place' | 'ends' | 'bands' | 'none';

/** A measure as typed. What the other ways need is kept, so that trying one loses nothing. */
export interface MeasureDraft extends Required<
  Pick<Measure, 'unit' | 'lowIsBest' | 'attempts' | 'take'>
> {
  way: Way;
  worst: string;
  best: string;
  /** Each band's limit, by the step that it earns on the tryout's scale as that was then. */
  bands?: { on: Scale; limits: Readonly<Record<number, string>> };
}

export function measureDraftOf(measure: Measure, on = DEFAULT_SCALE): MeasureDraft {
  const { unit = '', attempts = 1, take = 'best', worst, best, bands, byPlace } = measure;
  const typed = (end?: number): string => (end === undefined ? '' : measureText(measure, end));
  const hasEnds = worst !== undefined && best !== undefined;
  // Of two bands that earn the same step, only the easier limit matters.
  const limits = [...(bands ?? [])]
    .sort((a, b) => meritOf(measure, b.limit) - meritOf(measure, a.limit))
    .map(({ limit, value }) => [value, typed(limit)]);
  return {
    ...{ unit, attempts, take, worst: typed(worst), best: typed(best) },
    lowIsBest: isLowBest(measure),
    way: byPlace ? 'place' : bands ? 'bands' : hasEnds ? 'ends' : 'none',
    bands: bands && { on: plainScale(on), limits: Object.fromEntries(limits) },
  };
}

/** Its bands on the scale that the form holds now. */
export function bandedOn(draft: MeasureDraft, { scale, earlierRatings }: Placing): MeasureDraft {
  const { on, limits } = draft.bands ?? { on: scale, limits: {} };
  const moved = Object.entries(limits)
    .filter(([, limit]) => limit)
    .sort(([a], [b]) => (on.lowIsBest ? +a - +b : +b - +a))
    .map(([step, limit]) => [bandStep(+step, on, scale, earlierRatings === 'convert'), limit]);
  return { ...draft, bands: { on: scale, limits: Object.fromEntries(moved) } };
}

/** Only what its way uses. A text that is not a number is `NaN`. */
export function measureOf(draft: MeasureDraft): Measure {
  const unit = draft.unit.trim() || undefined;
  const read = (text: string): number => parseMeasure({ unit }, text) ?? NaN;
  const bands = Object.entries(draft.bands?.limits ?? {})
    .filter(([, limit]) => limit.trim())
    .map(([value, limit]) => ({ limit: read(limit), value: Number(value) }))
    .sort((a, b) => b.value - a.value);
  const ways = {
    place: { byPlace: true },
    ends: { worst: read(draft.worst), best: read(draft.best) },
    bands: { bands },
    none: {},
  };
  return {
    unit,
    lowIsBest: draft.lowIsBest || undefined,
    attempts: draft.attempts > 1 ? draft.attempts : undefined,
    take: draft.take === 'mean' ? 'mean' : undefined,
    ...ways[draft.way],
  };
}

/** Sets worst and best to the extremes of `values`. */
export function withRange(draft: MeasureDraft, values: readonly number[]): MeasureDraft {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const range = rangeOf({ min, max, step: 1, lowIsBest: draft.lowIsBest });
  const { worst, best } = measureDraftOf({ unit: draft.unit, ...range });
  return { ...draft, worst, best };
}

/** Worst and best change places with the direction. */
export function withDirection(draft: MeasureDraft, lowIsBest: boolean): MeasureDraft {
  const { worst = NaN, best = NaN } = measureOf({ ...draft, way: 'ends' });
  const turned = { ...draft, lowIsBest };
  return Number.isNaN(worst + best) ? turned : withRange(turned, [worst, best]);
}
