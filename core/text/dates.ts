import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';

const MINUTE_MS = 60_000;

/** "Mar 14, 2027", from a YYYY-MM-DD day, an ISO time or milliseconds, on the local calendar. */
export function showDay(when: string | number): string {
  return format(typeof when === 'string' ? parseISO(when) : when, 'MMM d, yyyy');
}

/** The day on the local calendar, as YYYY-MM-DD. */
export function dayOf(when: Date | number): string {
  return format(when, 'yyyy-MM-dd');
}

/** "just now", "5 minutes ago". Clocks differ a little, so a time still to come is "just now". */
export function showElapsed(then: number, now: number): string {
  if (now - then < MINUTE_MS) return 'just now';
  return formatDistanceStrict(then, now, { addSuffix: true, roundingMethod: 'floor' });
}
