import { joinFacts } from '@/core/text/phrases';
import type { Scorecard } from '@/core/reading/scorecard';
import type { PlacedSkill } from '@/core/reading/setup';
import type { AgeGroup } from '@/core/scoring/ageGroups';
import { progressOf, type Station } from '@/core/scoring/station';

export function progressWords(card: Scorecard, skills: readonly PlacedSkill[]): string {
  const { rated, total } = progressOf(card, skills);
  return `${rated} of ${total} rated`;
}

export function scoredWords(scored: number, total: number): string {
  return `${scored} of ${total} scored`;
}

/** The age group comes first, since a button cuts the end off. */
export function stationWords({ events, isEverything }: Station, ageGroup?: AgeGroup): string {
  const names = !isEverything && events.map(({ name }) => name).join(', ');
  return joinFacts(ageGroup?.name, names) || 'All events';
}
