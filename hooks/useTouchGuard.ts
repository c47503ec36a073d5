import { useLayoutEffect } from 'react';
import { create } from 'zustand';

interface Spot {
  x: number;
  y: number;
}

let lastTouch: Spot | undefined;

/** Where the finger was when something new came under it. Each guard is a new object. */
export const useGuardedSpot = create<{ spot?: Spot }>(() => ({}));

export function noteTouch(touch: Spot): void {
  lastTouch = touch;
}

/** Makes the spot just touched deaf for a moment, so that the second half of a double tap does nothing. */
export function guardTouches(): void {
  useGuardedSpot.setState({ spot: lastTouch && { ...lastTouch } });
}

/** Guards touches when the component appears, when it goes, and whenever `step` changes. */
export function useTouchGuard(step?: string | number | boolean): void {
  useLayoutEffect(() => {
    guardTouches();
    return guardTouches;
  }, [step]);
}
