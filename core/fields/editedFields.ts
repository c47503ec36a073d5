/**
 * What a form has changed, or `undefined` if nothing. Only that is sent, so that another device's
 * edit of another field survives. A missing field is the same as an emptied one.
 */
export function editedFields<Fields extends object>(
  before: Partial<Record<keyof NoInfer<Fields>, unknown>>,
  after: Fields,
): Partial<Fields> | undefined {
  const textOf = (value: unknown): string => JSON.stringify(value ?? null);
  const edited = Object.entries(after).filter(
    ([field, value]) => textOf(value) !== textOf(before[field as keyof Fields]),
  );
  return edited.length > 0 ? (Object.fromEntries(edited) as Partial<Fields>) : undefined;
}
