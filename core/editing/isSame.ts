/** Whether two pieces of a draft hold the same. What they share is not read. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  return Object.keys({ ...a, ...b }).every((key) => isSame(a[key as never], b[key as never]));
}
