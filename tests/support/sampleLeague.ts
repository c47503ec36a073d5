import { planLeague, upsert } from '@/scripts/lib/leaguePlan';
import type { Client } from '@/sync/client';

export const ATHLETES = [
  { firstName: 'Mina', lastName: 'Okoro', bib: '7', birthYear: 2016, ageGroup: 'U10' },
  { firstName: 'José', lastName: 'Peña', bib: '12', birthYear: 2015, ageGroup: 'U12' },
  { firstName: 'Tess', lastName: 'Lindqvist', bib: '15', birthYear: 2016, ageGroup: 'U10' },
];
const EVENTS = { Running: ['Sprint 40m', 'Agility', 'Accuracy'] };

/** Makes "Spring U10" on this device: three athletes, and a 1–5 tryout of three skills. */
export function submitSampleLeague(client: Client, status: 'draft' | 'open' = 'open') {
  const plan = { athletes: ATHLETES, events: EVENTS, isDraft: status === 'draft' };
  const { changes, eventIds, ...ids } = planLeague(plan, () => client.newId());
  client.submit(ids.leagueId, changes);
  return { ...ids, eventId: eventIds[0] };
}

export function submitSampleTryout(client, leagueId) {
  const [tryoutId, eventId, skillId] = [0, 1, 2].map(() => client.newId());
  client.submit(leagueId, [
    upsert('tryout', { id: tryoutId, leagueId, name: 'Callback', date: '2027-03-21' }),
    upsert('event', { id: eventId, tryoutId, name: 'Game' }),
    upsert('skill', { id: skillId, eventId, name: 'Vision' }),
    upsert('tryout', { id: tryoutId, status: 'open' }),
  ]);
  return { tryoutId, skillId };
}
