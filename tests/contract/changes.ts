import { randomUUID } from 'node:crypto';

let lastStamp = 0;

/** Now, but always later than the stamp before. */
function nextStamp() {
  lastStamp = Math.max(lastStamp + 1, Date.now());
  return lastStamp;
}

/** A PendingChange with nothing but the fields that the HTTP contract requires. */
export function change(entity: string, op: string, payload: object, at = nextStamp()) {
  const time = new Date(at).toISOString();
  return {
    id: randomUUID(),
    entity,
    op,
    createdAt: time,
    payload: { ...payload, updatedAt: time },
  };
}

export const put = (entity: string, payload: object, at?: number) =>
  change(entity, 'upsert', payload, at);

export const remove = (entity: string, payload: object, at?: number) =>
  change(entity, 'delete', payload, at);

export const newIds = (count: number) => Array.from({ length: count }, () => randomUUID());

/** The changes that make a league with an Open 1–5 tryout, stamped an hour ago, and their ids. */
export function leaguePlan({ athletes = 3, skills = 3 } = {}) {
  const [leagueId, tryoutId, eventId] = newIds(3);
  const athleteIds = newIds(athletes);
  const skillIds = newIds(skills);
  const made = Date.now() - 3_600_000;
  const scale = { scaleMin: 1, scaleMax: 5, scaleStep: 1 };
  const changes = [
    put('league', { id: leagueId, name: 'Spring U10' }, made),
    put('tryout', { id: tryoutId, leagueId, name: 'Day one', date: '2027-03-14', ...scale }, made),
    put('event', { id: eventId, tryoutId, name: 'Running' }, made),
    ...skillIds.map((id, at) => put('skill', { id, eventId, name: `Skill ${at}` }, made)),
    ...athleteIds.map((id, at) =>
      put('athlete', { id, leagueId, firstName: 'Sample', lastName: `Athlete ${at}` }, made),
    ),
    put('tryout', { id: tryoutId, status: 'open' }, made + 1),
  ];
  /** The ids that name one rating. */
  const cell = (athlete = 0, skill = 0) => ({
    tryoutId,
    athleteId: athleteIds[athlete],
    skillId: skillIds[skill],
  });
  /** A rating change for the nth of all the cells. */
  const rate = (nth: number, value: number, at?: number) =>
    put('rating', { ...cell(Math.floor(nth / skills), nth % skills), value }, at);
  return { leagueId, tryoutId, eventId, athleteIds, skillIds, changes, cell, rate };
}

/** "200", or a refusal's status and code, as in "403 not_owner". */
export function outcomeOf({ status, error, body }) {
  const code = (error ?? body?.error)?.code;
  return code ? `${status} ${code}` : `${status}`;
}
