import type { Scale } from './tap';

export function chipsOf({ min, max, step }: Scale) {
  const chips: number[] = [];
  for (let value = min; value <= max; value += step) chips.push(value);
  return chips;
}

/** A value after one change of scale: the nearest chip, upwards on a tie, or itself if it fits. */
export function carriedOver(value: number, from: Scale, to: Scale & { converts: boolean }) {
  const chips = chipsOf(to);
  if (!to.converts) return chips.includes(value) ? value : null;
  const distance = (chip: number) =>
    Math.abs((chip - to.min) * (from.max - from.min) - (value - from.min) * (to.max - to.min));
  return chips.reduce((best, chip) => (distance(chip) <= distance(best) ? chip : best));
}
