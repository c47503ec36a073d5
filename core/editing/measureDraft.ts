import { rangeOf } from '../reading/skills';
import { measureText, parseMeasure } from '../scoring/measures';
import { isLowBest, type Measure } from '../skills/skill';

/** How a measure counts. */
export type Way = 'place' | 'ends' | 'bands' | 'none';

/** A measure as typed. What the other ways need is kept, so that trying one loses nothing. */
export interface MeasureDraft extends Required<
  Pick<Measure, 'unit' | 'lowIsBest' | 'attempts' | 'take'>
> {
  way: Way;
  worst: string;
  best: string;
  /** By the step of the tryout's scale that it earns, each band's limit. */
  bands: Readonly<Record<number, string>>;
}

export function measureDraftOf(measure: Measure): MeasureDraft {
  const { unit = '', attempts = 1, take = 'best', worst, best, bands, byPlace } = measure;
  const typed = (end?: number): string => (end === undefined ? '' : measureText(measure, end));
  const hasEnds = worst !== undefined && best !== undefined;
  return {
    ...{ unit, attempts, take, worst: typed(worst), best: typed(best) },
    lowIsBest: isLowBest(measure),
    way: byPlace ? 'place' : bands ? 'bands' : hasEnds ? 'ends' : 'none',
    // Of two bands that earn the same step, only the easier limit matters.
    bands: Object.fromEntries(
      [...(bands ?? [])]
        .sort((a, b) => (isLowBest(measure) ? a.limit - b.limit : b.limit - a.limit))
        .map(({ limit, value }) => [value, typed(limit)]),
    ),
  };
}

/** Only what its way uses. A text that is not a number is `NaN`. */
export function measureOf(draft: MeasureDraft): Measure {
  const unit = draft.unit.trim() || undefined;
  const read = (text: string): number => parseMeasure({ unit }, text) ?? NaN;
  const bands = Object.entries(draft.bands)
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
