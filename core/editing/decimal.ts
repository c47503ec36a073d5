/** A number as people type it, with a point or a comma, or as `String` writes it. Else `NaN`. */
export function parseDecimal(text: string): number {
  const typed = text.trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)(e-\d+)?$/.test(typed) ? Number(typed) : NaN;
}
