/** When an edit was made, in milliseconds, and what breaks a tie: usually its change's id. */
export type Stamp = readonly [at: number, tie: string];

/** Only edited fields have a stamp of their own; the rest date from `created`. */
export type Stamps = { created: Stamp } & Partial<Record<string, Stamp>>;

export function isLater(a: Stamp, b: Stamp): boolean {
  return a[0] === b[0] ? a[1] > b[1] : a[0] > b[0];
}

export const NO_STAMP: Stamp = [0, ''];

/** For sorting, the earliest first. */
export function byStamp(a: Stamp, b: Stamp): number {
  return Number(isLater(a, b)) - Number(isLater(b, a));
}

export function winsField(row: { stamps: Stamps }, field: string, stamp: Stamp): boolean {
  return isLater(stamp, row.stamps[field] ?? row.stamps.created);
}

/** For a field that the creation does not set, so that its first edit wins whatever the stamp. */
export function winsUnsetField(row: { stamps: Stamps }, field: string, stamp: Stamp): boolean {
  return !row.stamps[field] || winsField(row, field, stamp);
}

export function lastEditedAt({ stamps }: { stamps: Stamps }): number {
  return Math.max(...Object.values(stamps).map((stamp) => stamp?.[0] ?? 0));
}

export function withStamp<Row extends { stamps: Stamps }>(
  row: Row,
  field: string,
  stamp: Stamp,
): Row {
  return { ...row, stamps: { ...row.stamps, [field]: stamp } };
}

/** `undefined` leaves a field alone and `null` empties it. */
export type FieldEdits<Row> = { [Field in keyof Row]?: Row[Field] | null };

/** The row with each edit that is later than its field's stamp. The same row if none is. */
export function withEdits<Row extends { stamps: Stamps }>(
  row: Row,
  edits: FieldEdits<NoInfer<Row>>,
  stamp: Stamp,
): Row {
  let edited = row;
  for (const [field, value] of Object.entries(edits)) {
    if (value === undefined || !winsField(row, field, stamp)) continue;
    edited = { ...withStamp(edited, field, stamp), [field]: value ?? undefined };
  }
  return edited;
}

/** A new row with the given fields. */
export function withFields<Row extends object>(row: Row, fields: FieldEdits<NoInfer<Row>>): Row {
  const filled = { ...row };
  for (const field of Object.keys(fields) as (keyof Row)[]) {
    const value = fields[field];
    if (value != null) filled[field] = value;
  }
  return filled;
}
