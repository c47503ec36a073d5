/** For Safari and Firefox, which lack `field-sizing`. */
export function fitToText(field: unknown): void {
  if (!(field instanceof HTMLTextAreaElement) || CSS.supports('field-sizing', 'content')) return;
  // A field on a covered screen has no size to go by.
  if (field.offsetWidth === 0) return;
  field.style.height = 'auto';
  field.style.height = `${field.scrollHeight + field.offsetHeight - field.clientHeight}px`;
}
