import { subWeeks } from 'date-fns';
import type { NewChange } from '@/core/changes/change';
import { dayOf } from '@/core/text/dates';
import { note } from '@/sync/newChanges';
import type { Call } from './apiCaller';
import { addCoach, planLeague, sendEdits, upsert, type PlannedIds } from './leaguePlan';

const FIRST_NAMES = ['Ava', 'Ben', 'Chloé', 'Diego', 'Emi', 'Finn', 'Gia', 'Hugo', 'Isla', 'Jamal'];
/** Baseball words, so that nobody takes these for real children. */
const LAST_NAMES = [
  ...['Bullpen', 'Curveball', 'Dugout', 'Fastball', 'Grandslam', 'Homeplate', 'Infield'],
  ...['Knuckler', 'Linedrive', 'Moonshot', 'Outfield', 'Popfly', 'Shortstop'],
];
const ATHLETE_COUNT = 40;
const RATED_ATHLETE_COUNT = 16;

const NOTES = ['Listens well, and tries it at once', 'Quick first step', 'Could play shortstop'];
const CONTACT = [
  { from: 1, to: 2, text: 'Misses or fouls most pitches' },
  { from: 3, to: 3, text: 'Puts about half in play' },
  { from: 4, to: 5, text: 'Squares up nearly every strike' },
];
const ARMS = ['Left', 'Right', 'Both'].map((label, index) => ({ value: index + 1, label }));

/** Every kind of skill, and an event for pitchers only. */
const EVENTS = {
  Hitting: [{ name: 'Contact', weight: 2, rubric: CONTACT }, 'Power'],
  Running: [
    { name: 'Sprint 40m', measure: { unit: 's', attempts: 2, worst: 9, best: 6 } },
    'Base running',
  ],
  Fielding: ['Ground balls', { name: 'Fly balls caught', scale: { min: 0, max: 5, step: 1 } }],
  Throwing: [
    { name: 'Accuracy', weight: 2 },
    { name: 'Throws', choices: ARMS },
  ],
  Pitching: ['Control'],
};
const SKILLS = Object.values(EVENTS).flat();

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

/** What one coach enters for the first athletes. A `lean` of 1 makes them kinder now and then. */
function sampleRatings(
  { tryoutId, athleteIds, skillIds }: PlannedIds,
  count: number,
  lean = 0,
): NewChange[] {
  return athleteIds.slice(0, count).flatMap((athleteId, athlete) =>
    SKILLS.flatMap((skill, place) => {
      if (skill === 'Control' && athlete % 5 > 0) return [];
      const value = Math.min(5, sampleValue(athlete, place) + lean * ((athlete + place) % 2));
      const entered =
        typeof skill === 'object' && 'measure' in skill
          ? { attempts: [940, 925].map((slowest) => (slowest - 55 * value - athlete) / 100) }
          : {
              value:
                typeof skill === 'object' && 'choices' in skill ? (athlete % 6 ? 2 : 1) : value,
            };
      return upsert('rating', { tryoutId, athleteId, skillId: skillIds[place], ...entered });
    }),
  );
}

/** A baseball league with a closed tryout to draft from, and an Open one that `owner` has yet to rate. */
export async function makeSampleLeague(owner: Call, coach: Call): Promise<void> {
  const today = new Date();
  const year = today.getFullYear();
  const day = { date: dayOf(today), lowLabel: 'Learning', highLabel: 'Standout' };
  const open = planLeague({
    league: { name: 'Sample Baseball League', sport: 'Baseball', season: String(year) },
    tryout: { ...day, name: 'Sample tryout' },
    athletes: Array.from({ length: ATHLETE_COUNT }, (_, index) => sampleAthlete(index, year)),
    events: EVENTS,
  });
  const { leagueId, athleteIds } = open;
  const tryout = { ...day, name: 'Finished sample', date: dayOf(subWeeks(today, 1)), leagueId };
  const closed = { ...planLeague({ tryout, athletes: [], events: EVENTS }), athleteIds };
  await sendEdits(owner, [
    ...open.changes,
    ...closed.changes.filter(({ entity }) => entity !== 'league'),
    ...[open, closed].map(({ eventIds }) =>
      upsert('event', { id: eventIds.at(-1), optional: true }),
    ),
    ...sampleRatings(closed, ATHLETE_COUNT, 1),
  ]);
  await addCoach(owner, coach, leagueId);
  await sendEdits(coach, [
    ...sampleRatings(open, RATED_ATHLETE_COUNT),
    ...sampleRatings(closed, ATHLETE_COUNT),
    ...athleteIds.map((athleteId, at) =>
      note({ tryoutId: closed.tryoutId, athleteId }, NOTES[at % NOTES.length]!),
    ),
  ]);
  await owner('PATCH', `/tryouts/${closed.tryoutId}`, { status: 'closed' });
}
