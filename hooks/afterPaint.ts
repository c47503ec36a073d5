type Listener = () => void;
type Subscribe = (listener: Listener) => () => void;

const due = new Set<Listener>();
const delayed = new WeakMap<Subscribe, Subscribe>();

/** Calls whatever is waiting for a paint. */
export function callDueNow(): void {
  const listeners = [...due];
  due.clear();
  for (const listener of listeners) listener();
}

export function callAfterPaint(listener: Listener): void {
  // A timer that is set as a frame begins runs once that frame is drawn.
  if (due.size === 0) requestAnimationFrame(() => setTimeout(callDueNow));
  due.add(listener);
}

/**
 * The same news, once the next frame is painted: for whatever follows a tap and should not hold up
 * its chip. `useDeferredValue` would render twice, and once before the paint.
 */
export function afterPaint(subscribe: Subscribe): Subscribe {
  const later: Subscribe =
    delayed.get(subscribe) ?? ((listener) => subscribe(() => callAfterPaint(listener)));
  delayed.set(subscribe, later);
  return later;
}
