import { leagueRows } from '@/server/models/LeagueRow';
import { inBackground } from '@/server/utils/background';

// When each coach last synced lives outside the commits: it would nudge every device, for ever.

const WRITE_EVERY_MS = 10_000;

let recentlyNoted = new Set<string>();
let windowEndsAt = 0;

export function syncTimesKey(leagueId: string): string {
  return `${leagueId}/syncTimes`;
}

export function noteSync(leagueId: string, userId: string): void {
  const now = Date.now();
  if (now > windowEndsAt) {
    recentlyNoted = new Set();
    windowEndsAt = now + WRITE_EVERY_MS;
  }
  if (recentlyNoted.has(leagueId + userId)) return;
  recentlyNoted.add(leagueId + userId);
  inBackground(
    leagueRows().updateOne(
      { _id: syncTimesKey(leagueId), leagueId },
      { $max: { [`times.${userId}`]: now }, $setOnInsert: { kind: 'syncTimes' } },
      { upsert: true, writeConcern: { w: 1 } },
    ),
    'A sync time was not recorded.',
  );
}
