import type { LeagueRow } from '@/core/league/rows';

/** "Baseball · 2027", or '' for a league with neither a sport nor a season. */
export function describeLeague({ sport, season }: LeagueRow): string {
  return [sport, season].filter(Boolean).join(' · ');
}
