import { countOf } from '@/core/plural';
import { formatAverage, type Scorecard } from '@/core/reading/scorecard';
import type { Station } from '@/core/scoring/station';

export function progressWords(rated: number, total: number): string {
  return `${rated} of ${total} rated`;
}

export function scoredWords(scored: number, total: number): string {
  return `${scored} of ${total} scored`;
}

export function stationWords({ events, isEverything }: Station): string {
  return isEverything ? 'All events' : events.map(({ name }) => name).join(', ');
}

/** A skill's mean stays hidden until I have rated it or asked, so that it cannot steer me. */
export function meanWords(card: Scorecard, index: number, isAsked: boolean): string | undefined {
  if (card.mine[index] === undefined && !isAsked) return undefined;
  const coaches = card.coachCounts[index];
  if (!coaches) return 'No ratings yet';
  return `Mean ${formatAverage(card.means[index])} · ${countOf(coaches, 'coach', 'coaches')}`;
}
