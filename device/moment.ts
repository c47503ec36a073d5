import { AppState } from 'react-native';
import type { Moment } from '@/core/scoring/stopwatch';

/** An event that claims to be older is from an earlier touch, or from another clock. */
const OLDEST_EVENT_MS = 10_000;

const launch = Date.now();
let absences = 0;
AppState.addEventListener('change', () => (absences += 1));

/** The moment of an input event, given its own timestamp, or else the present one. */
export function momentOf(timestamp = Infinity): Moment {
  const now = performance.now();
  const steady = timestamp <= now && now - timestamp < OLDEST_EVENT_MS ? timestamp : now;
  return { wall: Date.now() - (now - steady), steady, launch, absences };
}
