import type { Intent } from '@/core/changes/change';
import type { Client } from '@/sync/client';

export const upsert = (entity: string, payload: object) =>
  ({ entity, op: 'upsert', payload }) as Intent;

const ATHLETES = [
  { firstName: 'Mina', lastName: 'Okoro', bib: '7', ageGroup: 'U10' },
  { firstName: 'José', lastName: 'Peña', bib: '12', ageGroup: 'U12' },
  { firstName: 'Tess', lastName: 'Lindqvist', bib: '15', ageGroup: 'U10' },
];
const SKILLS = ['Sprint 40m', 'Agility', 'Accuracy'];

/** Makes "Spring U10" on this device: three athletes, and a 1–5 tryout of three skills. */
export function submitSampleLeague(client: Client, status: 'draft' | 'open' = 'open') {
  const [leagueId, tryoutId, eventId] = [client.newId(), client.newId(), client.newId()];
  const athleteIds = ATHLETES.map(() => client.newId());
  const skillIds = SKILLS.map(() => client.newId());
  const scale = { scaleMin: 1, scaleMax: 5, scaleStep: 1 };
  client.submit(leagueId, [
    upsert('league', { id: leagueId, name: 'Spring U10' }),
    ...ATHLETES.map((fields, at) => upsert('athlete', { id: athleteIds[at], leagueId, ...fields })),
    upsert('tryout', { id: tryoutId, leagueId, name: 'Day one', date: '2027-03-14', ...scale }),
    upsert('event', { id: eventId, tryoutId, name: 'Running' }),
    ...SKILLS.map((name, at) => upsert('skill', { id: skillIds[at], eventId, name })),
    ...(status === 'open' ? [upsert('tryout', { id: tryoutId, status })] : []),
  ]);
  return { leagueId, tryoutId, eventId, athleteIds, skillIds };
}
