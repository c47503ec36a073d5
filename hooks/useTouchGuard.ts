import { useLayoutEffect } from 'react';
import { create } from 'zustand';

interface Spot {
  x: number;
  y: number;
}

/** The two halves of a double tap land within this many points of each other. */
export const SAME_SPOT = 24;

/** Phones take two taps within 300 ms for a double tap. */
export const GUARD_MS = 350;

let lastTouch: Spot | undefined;
let guardedAt = 0;

/** Where the finger was when something new came under it. Each guard is a new object. */
export const useGuardedSpot = create<{ spot?: Spot }>(() => ({}));

/** A touch anywhere else is meant, and ends the guard early. */
export function noteTouch(touch: Spot): void {
  lastTouch = touch;
  const { spot } = useGuardedSpot.getState();
  // An ordinary tap must redraw nothing.
  if (performance.now() - guardedAt > GUARD_MS) return;
  if (spot && Math.max(Math.abs(touch.x - spot.x), Math.abs(touch.y - spot.y)) > SAME_SPOT)
    useGuardedSpot.setState({ spot: undefined });
}

/** Makes the spot just touched deaf for a moment, so that the second half of a double tap does nothing. */
export function guardTouches(): void {
  guardedAt = performance.now();
  useGuardedSpot.setState({ spot: lastTouch && { ...lastTouch } });
}

/** Guards touches when the component appears, when it goes, and whenever `step` changes. */
export function useTouchGuard(step?: string | number | boolean): void {
  useLayoutEffect(() => {
    guardTouches();
    return guardTouches;
  }, [step]);
}
