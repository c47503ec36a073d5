/** The fields of `now` that differ from `before`, or `undefined` if none does. */
export function changedFields<Fields extends object>(
  before: Fields,
  now: Fields,
): Partial<Fields> | undefined {
  const changed = Object.entries(now).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Fields]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Fields>) : undefined;
}
