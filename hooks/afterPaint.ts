type Listener = () => void;
type Subscribe = (listener: Listener) => () => void;

const due = new Set<Listener>();
const delayed = new WeakMap<Subscribe, Subscribe>();

export function callAfterPaint(action: () => void): void {
  // A timer that is set as a frame begins runs once that frame is drawn.
  requestAnimationFrame(() => setTimeout(action));
}

/** All in one turn, so that React draws them together. */
function callDue(): void {
  const listeners = [...due];
  due.clear();
  for (const listener of listeners) listener();
}

function markDue(listener: Listener): void {
  if (due.size === 0) callAfterPaint(callDue);
  due.add(listener);
}

/**
 * The same news, once the next frame is painted: for whatever follows a tap and should not hold up
 * its chip. `useDeferredValue` would render twice, and once before the paint.
 */
export function afterPaint(subscribe: Subscribe): Subscribe {
  const later: Subscribe =
    delayed.get(subscribe) ?? ((listener) => subscribe(() => markDue(listener)));
  delayed.set(subscribe, later);
  return later;
}
