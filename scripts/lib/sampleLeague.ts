import { dayOf } from '@/core/dates';
import { rating } from '@/sync/newChanges';
import type { Call } from './apiCaller';
import { addCoach, planLeague, sendEdits } from './leaguePlan';

const FIRST_NAMES = ['Ava', 'Ben', 'Chloé', 'Diego', 'Emi', 'Finn', 'Gia', 'Hugo', 'Isla', 'Jamal'];
/** Baseball words, so that nobody takes these for real children. */
const LAST_NAMES = [
  ...['Bullpen', 'Curveball', 'Dugout', 'Fastball', 'Grandslam', 'Homeplate', 'Infield'],
  ...['Knuckler', 'Linedrive', 'Moonshot', 'Outfield', 'Popfly', 'Shortstop'],
];
const ATHLETE_COUNT = 40;
const RATED_ATHLETE_COUNT = 16;

const EVENTS = {
  Running: ['Sprint 40m', 'Base running'],
  Hitting: [{ name: 'Contact', weight: 2 }, 'Power'],
  Fielding: ['Ground balls', 'Fly balls'],
  Throwing: [{ name: 'Accuracy', weight: 2 }, 'Arm strength'],
};

function sampleAthlete(index: number, year: number): object {
  const underAge = index < ATHLETE_COUNT / 2 ? 10 : 12;
  return {
    firstName: FIRST_NAMES[index % FIRST_NAMES.length],
    lastName: LAST_NAMES[index % LAST_NAMES.length],
    bib: String(index + 1),
    birthYear: year - underAge + (index % 2),
    ageGroup: `U${underAge}`,
  };
}

/** A level from 1 to 3 for the athlete and up to 2 more for the skill, so that averages spread. */
function sampleValue(athlete: number, skill: number): number {
  return 1 + (athlete % 3) + ((((athlete + 2) * (skill + 3)) % 7) % 3);
}

/** An Open baseball tryout, of which `coach` has rated the first athletes and `owner` none. */
export async function makeSampleLeague(owner: Call, coach: Call): Promise<void> {
  const today = new Date();
  const year = today.getFullYear();
  const { leagueId, tryoutId, athleteIds, skillIds, changes } = planLeague({
    league: { name: 'Sample Baseball League', sport: 'Baseball', season: String(year) },
    tryout: {
      name: 'Sample tryout',
      date: dayOf(today),
      lowLabel: 'Learning',
      highLabel: 'Standout',
    },
    athletes: Array.from({ length: ATHLETE_COUNT }, (_, index) => sampleAthlete(index, year)),
    events: EVENTS,
  });
  await sendEdits(owner, changes);
  await addCoach(owner, coach, leagueId);
  const ratings = athleteIds
    .slice(0, RATED_ATHLETE_COUNT)
    .flatMap((athleteId, athlete) =>
      skillIds.map((skillId, skill) =>
        rating({ tryoutId, athleteId }, skillId, sampleValue(athlete, skill)),
      ),
    );
  await sendEdits(coach, ratings);
}
