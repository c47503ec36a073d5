import { isIdentical } from '../rules/rescale';
import { convertValue, scaleValues, type Scale, type ScaleChoice } from '../skills/scale';
import type { RubricBand } from '../skills/skill';

/** A step's word or a rubric's text, with the scale that it was written on. */
export interface Band extends RubricBand {
  on: Scale;
}

/** What a new scale does to earlier ratings. `undo` keeps those that fit where it undoes nothing. */
export type EarlierRatings = ScaleChoice | 'undo';

/** The scale that the form holds now, and how texts written on another get there. */
export interface Placing {
  scale: Scale;
  earlierRatings: EarlierRatings;
}

/** Texts move as ratings do. One that was written on this very scale keeps its steps. */
function places(bands: readonly Band[], { scale, earlierRatings }: Placing): Map<Band, RubricBand> {
  const steps = scaleValues(scale);
  const free = new Set(steps);
  const written = bands.filter(({ on }) => isIdentical(on, scale));
  const carried = bands.filter((band) => band.text && !written.includes(band));
  const placed = new Map<Band, RubricBand>();
  for (const band of [...written, ...carried]) {
    const reached = scaleValues(band.on)
      .filter((step) => step >= band.from && step <= band.to)
      .map((step) => (earlierRatings === 'convert' ? convertValue(step, band.on, scale) : step))
      .filter((step) => free.has(step));
    if (reached.length === 0) continue;
    const from = Math.min(...reached);
    let to = from;
    free.delete(from);
    while (to < Math.max(...reached) && free.delete(to + scale.step)) to += scale.step;
    placed.set(band, { from, to, text: band.text });
  }
  return placed;
}

/** Every step of the scale, alone or in its band, with its text as typed. */
export function allBands(bands: readonly Band[], placing: Placing): RubricBand[] {
  const placed = [...places(bands, placing).values()];
  return scaleValues(placing.scale).flatMap((step) => {
    const band = placed.find(({ from, to }) => from <= step && step <= to);
    return !band ? { from: step, to: step, text: '' } : band.from === step ? band : [];
  });
}

/** The bands that are saved. */
export function filledBands(bands: readonly Band[], placing: Placing): RubricBand[] {
  return allBands(bands, placing)
    .map((band) => ({ ...band, text: band.text.trim() }))
    .filter(({ text }) => text);
}

/** How many texts have no step of their own on this scale. */
export function countUnplaced(bands: readonly Band[], placing: Placing): number {
  const carried = bands.filter(({ on, text }) => text && !isIdentical(on, placing.scale));
  if (carried.length === 0) return 0;
  const placed = places(bands, placing);
  return carried.filter((band) => !placed.has(band)).length;
}

/** Writes a band in place of those that lie on its steps. */
export function withBand(bands: readonly Band[], placing: Placing, band: RubricBand): Band[] {
  const placed = places(bands, placing);
  const others = bands.filter((other) => {
    const place = placed.get(other);
    return !place || place.to < band.from || place.from > band.to;
  });
  return [{ ...band, on: placing.scale }, ...others].sort((a, b) => a.from - b.from);
}
