import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** Rises each time that something new comes under the finger. */
export const useGuardCount = create(() => 0);

/** Makes the app ignore touches for a moment, so that the second half of a double tap does nothing. */
export function guardTouches(): void {
  useGuardCount.setState((count) => count + 1);
}

/** Guards touches when the component appears, when it goes, and whenever `step` changes. */
export function useTouchGuard(step?: string | number | boolean): void {
  useLayoutEffect(() => {
    guardTouches();
    return guardTouches;
  }, [step]);
}
