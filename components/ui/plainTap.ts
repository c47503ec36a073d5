/** A touch this soon after something moved may be meant to stop a scroll. */
const CALM_MS = 300;
const LONGEST_TAP_MS = 400;

let movedAt = -Infinity;
/** When the latest finger came down, if it was the only one. */
let touchedAt = -Infinity;

const WATCHING = { capture: true, passive: true };
for (const type of ['scroll', 'touchmove']) {
  addEventListener(type, ({ timeStamp }) => (movedAt = timeStamp), WATCHING);
}
addEventListener(
  'touchstart',
  ({ touches, timeStamp }) => (touchedAt = touches.length === 1 ? timeStamp : -Infinity),
  WATCHING,
);

/**
 * Whether a browser's `touchend` is beyond doubt the end of a tap: one finger, briefly, on a page
 * at rest. Any other touch is for the browser to judge, which clicks if it was a tap after all.
 */
export function endsPlainTap({ cancelable, timeStamp }: TouchEvent): boolean {
  return cancelable && touchedAt - movedAt > CALM_MS && timeStamp - touchedAt < LONGEST_TAP_MS;
}
