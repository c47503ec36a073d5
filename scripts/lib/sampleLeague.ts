import { randomUUID } from 'node:crypto';
import { format } from 'date-fns';
import type { Call } from './apiCaller';

const FIRST_NAMES = ['Ava', 'Ben', 'Chloé', 'Diego', 'Emi', 'Finn', 'Gia', 'Hugo', 'Isla', 'Jamal'];
/** Baseball words, so that nobody takes these for real children. */
const LAST_NAMES = [
  ...['Bullpen', 'Curveball', 'Dugout', 'Fastball', 'Grandslam', 'Homeplate', 'Infield'],
  ...['Knuckler', 'Linedrive', 'Moonshot', 'Outfield', 'Popfly', 'Shortstop'],
];
const ATHLETE_COUNT = 40;
const RATED_ATHLETE_COUNT = 16;

/** Each event's skills, with their weights. */
const EVENTS = {
  Running: { 'Sprint 40m': 1, 'Base running': 1 },
  Hitting: { Contact: 2, Power: 1 },
  Fielding: { 'Ground balls': 1, 'Fly balls': 1 },
  Throwing: { Accuracy: 2, 'Arm strength': 1 },
};

/** An Open baseball tryout, of which `coach` has rated the first athletes and `owner` none. */
export async function makeSampleLeague(owner: Call, coach: Call): Promise<void> {
  const today = new Date();
  const { id: leagueId } = await owner('POST', '/leagues', {
    name: 'Sample Baseball League',
    sport: 'Baseball',
    season: String(today.getFullYear()),
  });
  const athleteIds = await addAthletes(owner, leagueId, today.getFullYear());
  const { id: tryoutId } = await owner('POST', '/tryouts', {
    leagueId,
    name: 'Sample tryout',
    date: format(today, 'yyyy-MM-dd'),
    scaleMin: 1,
    scaleMax: 5,
    scaleStep: 1,
    lowLabel: 'Learning',
    highLabel: 'Standout',
  });
  const skillIds = await addSkills(owner, tryoutId);
  await owner('PATCH', `/tryouts/${tryoutId}`, { status: 'open' });

  const { code } = await owner<{ code: string }>('POST', `/leagues/${leagueId}/invites`);
  await coach('POST', '/join', { code });
  await rate(coach, tryoutId, athleteIds.slice(0, RATED_ATHLETE_COUNT), skillIds);
}

async function addAthletes(owner: Call, leagueId: string, year: number): Promise<string[]> {
  const ids: string[] = [];
  for (let index = 0; index < ATHLETE_COUNT; index++) {
    const underAge = index < ATHLETE_COUNT / 2 ? 10 : 12;
    const { id } = await owner('POST', '/athletes', {
      leagueId,
      firstName: FIRST_NAMES[index % FIRST_NAMES.length],
      lastName: LAST_NAMES[index % LAST_NAMES.length],
      bib: String(index + 1),
      birthYear: year - underAge + (index % 2),
      ageGroup: `U${underAge}`,
    });
    ids.push(id);
  }
  return ids;
}

async function addSkills(owner: Call, tryoutId: string): Promise<string[]> {
  const ids: string[] = [];
  for (const [eventName, skills] of Object.entries(EVENTS)) {
    const { id: eventId } = await owner('POST', '/events', { tryoutId, name: eventName });
    for (const [name, weight] of Object.entries(skills)) {
      ids.push((await owner('POST', '/skills', { eventId, name, weight })).id);
    }
  }
  return ids;
}

async function rate(
  coach: Call,
  tryoutId: string,
  athleteIds: string[],
  skillIds: string[],
): Promise<void> {
  const now = new Date().toISOString();
  const changes = athleteIds.flatMap((athleteId, athlete) =>
    skillIds.map((skillId, skill) => {
      // A level from 1 to 3 for the athlete and up to 2 more for the skill, so that averages spread.
      const value = 1 + (athlete % 3) + ((((athlete + 2) * (skill + 3)) % 7) % 3);
      const payload = { tryoutId, athleteId, skillId, value, updatedAt: now };
      return { id: randomUUID(), entity: 'rating', op: 'upsert', createdAt: now, payload };
    }),
  );
  const { results } = await coach<{ results: { status: number }[] }>('POST', '/sync', { changes });
  const refused = results.find(({ status }) => status !== 200);
  if (refused) throw new Error(`A sample rating was refused: ${JSON.stringify(refused)}`);
}
