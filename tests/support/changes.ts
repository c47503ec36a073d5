import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { planLeague, stamped, upsert } from '@/scripts/lib/leaguePlan';

let lastStamp = 0;

/** Now, but always later than the stamp before. */
function nextStamp() {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  return lastStamp;
}

/** Stamps made in a burst run ahead of the clock, and a future stamp leaves a receipt even if refused. */
export const untilStampsPass = () => sleep(Math.max(0, lastStamp + 2 - Date.now()));

export const put = (entity, payload: object, at = nextStamp()) =>
  stamped(upsert(entity, payload), at);

export const remove = (entity, payload: object, at?: number) => ({
  ...put(entity, payload, at),
  op: 'delete',
});

export const newIds = (count: number) => Array.from({ length: count }, () => randomUUID());

/** The changes that make a league with an Open 1–5 tryout, stamped an hour ago, and their ids. */
export function leaguePlan({ athletes = 3, skills = 3 } = {}) {
  const numbered = (count, word) => Array.from({ length: count }, (_, at) => `${word} ${at}`);
  const { leagueId, tryoutId, eventIds, athleteIds, skillIds, ...plan } = planLeague({
    athletes: numbered(athletes, 'Athlete').map((lastName) => ({ firstName: 'Sample', lastName })),
    events: { Running: numbered(skills, 'Skill') },
  });
  const made = Date.now() - 3_600_000;
  const changes = plan.changes.map((change, index) => stamped(change, made + index));
  /** The ids that name one rating. */
  const cell = (athlete = 0, skill = 0) => ({
    tryoutId,
    athleteId: athleteIds[athlete],
    skillId: skillIds[skill],
  });
  /** A rating change for the nth of all the cells. */
  const rate = (nth: number, value: number, at?: number) =>
    put('rating', { ...cell(Math.floor(nth / skills), nth % skills), value }, at);
  return { leagueId, tryoutId, eventId: eventIds[0], athleteIds, skillIds, changes, cell, rate };
}

/** "200", or a refusal's status and code, as in "403 not_owner". */
export function outcomeOf({ status, error, body }) {
  const code = (error ?? body?.error)?.code;
  return code ? `${status} ${code}` : `${status}`;
}
