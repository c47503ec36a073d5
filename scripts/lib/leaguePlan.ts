import { randomUUID } from 'node:crypto';
import type { Change, NewChange } from '@/core/changes/change';
import type { PushAnswer } from '@/core/protocol/wire';
import type { Call } from './apiCaller';

/** Fields for a league and its one tryout. They default to "Spring U10" and "Day one", on 1–5. */
export interface LeaguePlan {
  league?: object;
  tryout?: object;
  athletes: readonly object[];
  /** By event name, each skill's name or fields. */
  events: Record<string, readonly (string | object)[]>;
  isDraft?: boolean;
}

export interface PlannedIds {
  leagueId: string;
  tryoutId: string;
  eventIds: string[];
  skillIds: string[];
  athleteIds: string[];
}

const DAY_ONE = { name: 'Day one', date: '2027-03-14', scaleMin: 1, scaleMax: 5, scaleStep: 1 };

export function upsert(entity: NewChange['entity'], payload: object): NewChange {
  return { entity, op: 'upsert', payload } as NewChange;
}

/** The edits that make the league and open its tryout, and the ids that they give. */
export function planLeague(
  { league, tryout, athletes, events, isDraft }: LeaguePlan,
  newId: () => string = randomUUID,
): PlannedIds & { changes: NewChange[] } {
  const changes: NewChange[] = [];
  function add(entity: NewChange['entity'], fields: object): string {
    const id = newId();
    changes.push(upsert(entity, { id, ...fields }));
    return id;
  }
  const leagueId = add('league', { name: 'Spring U10', ...league });
  const tryoutId = add('tryout', { leagueId, ...DAY_ONE, ...tryout });
  const eventIds = Object.keys(events).map((name) => add('event', { tryoutId, name }));
  const skillIds = Object.values(events).flatMap((skills, at) =>
    skills.map((skill) =>
      add('skill', {
        eventId: eventIds[at],
        ...(typeof skill === 'string' ? { name: skill } : skill),
      }),
    ),
  );
  const athleteIds = athletes.map((fields) => add('athlete', { leagueId, ...fields }));
  if (!isDraft) changes.push(upsert('tryout', { id: tryoutId, status: 'open' }));
  return { leagueId, tryoutId, eventIds, skillIds, athleteIds, changes };
}

/** The change that a device makes of an edit, with only the fields that the API requires. */
export function stamped(change: NewChange, at: number, id: string = randomUUID()): Change {
  const time = new Date(at).toISOString();
  return {
    ...change,
    id,
    createdAt: time,
    payload: { ...change.payload, updatedAt: time },
  } as Change;
}

export function requireAccepted({ results }: PushAnswer): void {
  const error = results.find((verdict) => verdict.error)?.error;
  if (error) throw new Error(`A sample change was refused: ${error.message}`);
}

/** Sends edits as just made, in order. Throws if any is refused. */
export async function sendEdits(call: Call, changes: readonly NewChange[]): Promise<void> {
  const first = Date.now() - changes.length + 1;
  const sent = changes.map((change, index) => stamped(change, first + index));
  requireAccepted(await call('POST', '/sync', { changes: sent }));
}

export async function addCoach(owner: Call, coach: Call, leagueId: string): Promise<void> {
  const { code } = await owner<{ code: string }>('POST', `/leagues/${leagueId}/invites`);
  await coach('POST', '/join', { code });
}
