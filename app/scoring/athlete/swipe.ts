import type { ReactNode } from 'react';
import type { Way } from '../store/place';

export interface SwipeAreaProps {
  isEnabled: boolean;
  onSwipe: (way: Way) => void;
  children: ReactNode;
}

/** Sideways travel, in points, from which a touch is no longer a tap. */
export const SWIPE_STARTS = 16;
/** The screen follows the finger by this share: enough to show that a swipe has begun. */
export const FOLLOW = 0.35;
const SWIPE_COUNTS = 56;

/** Where a drag that ended here leads, if anywhere. */
export function wayOf(across: number, down: number): Way | undefined {
  if (Math.abs(across) < SWIPE_COUNTS || Math.abs(across) < Math.abs(down)) return undefined;
  return across < 0 ? 'next' : 'previous';
}
