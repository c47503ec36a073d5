function isEqual(a: unknown, b: unknown): boolean {
  if (Object.is(a, b)) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  if (a.constructor !== b.constructor) return false;
  if (Array.isArray(a)) {
    const other = b as unknown[];
    // Unlike `every`, `findIndex` visits the holes of a sparse array.
    return a.length === other.length && a.findIndex((one, at) => !isEqual(one, other[at])) < 0;
  }
  if (a instanceof Map || a instanceof Set) return isEqual([...a], [...(b as Set<unknown>)]);
  // An instance of a class may hide its contents, so it equals only itself.
  if (a.constructor !== Object) return false;
  for (const key in a) if (!isEqual(a[key as never], b[key as never])) return false;
  for (const key in b) if (!(key in a)) return false;
  return true;
}

/** The old value if the new one equals it. A list that differs still keeps its unchanged items. */
export function kept<Value>(old: unknown, now: Value): Value {
  if (isEqual(old, now)) return old as Value;
  if (!Array.isArray(old) || !Array.isArray(now)) return now;
  return now.map((item, at) => (isEqual(old[at], item) ? old[at] : item)) as Value;
}
