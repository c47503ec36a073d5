/** What a form has changed. Only that is sent, so that another device's edit of another field survives. */
export function editedFields<Fields extends object>(
  before: Partial<NoInfer<Fields>>,
  after: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => value !== (before[field as keyof Fields] ?? null),
    ),
  ) as Partial<Fields>;
}
