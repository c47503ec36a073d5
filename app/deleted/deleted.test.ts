import { latestScaleChange } from '@/core/reading/rescales';
import { planLeague, upsert } from '@/scripts/lib/leaguePlan';
import { rating } from '@/sync/newChanges';
import { ruledLeague } from '@/tests/support/ruledLeague';
import { surprisesIn } from './surprises';
import { eraseWarning, surpriseWords, timeLeft } from './words';

const DAY = 24 * 60 * 60 * 1000;

function tryoutDay() {
  const { state, leagueId, newId, apply, addAthlete } = ruledLeague();
  const ids = [leagueId];
  const plan = { athletes: [], events: { Running: ['Sprint', 'Agility'] } };
  const { tryoutId, eventIds, skillIds, changes } = planLeague(plan, () => ids.pop() ?? newId());
  apply(changes);
  const edit = (fields) => apply([upsert('tryout', { id: tryoutId, ...fields })]);
  return {
    state,
    tryoutId,
    running: eventIds[0],
    sprint: skillIds[0],
    agility: skillIds[1],
    rate(skillId, value) {
      const athleteId = addAthlete();
      apply([rating({ tryoutId, athleteId }, skillId, value)]);
      return athleteId;
    },
    remove: (entity, id, ratingsShown) =>
      apply([{ entity, op: 'delete', payload: { id, ratingsShown } }]),
    rescale: (scaleMax, confirmScale, ratingsShown) =>
      edit({ scaleMin: 1, scaleMax, scaleStep: 1, confirmScale, ratingsShown }),
    undoScale: () =>
      edit({ undoScale: latestScaleChange(state, state.get('tryout', tryoutId)!)!.to.id }),
    told: (onlyIn?: string) => surprisesIn(state, onlyIn).map(surpriseWords),
  };
}

test('a delete is reported only when it hides more than was shown, and only where it does', () => {
  const day = tryoutDay();
  day.remove('athlete', day.rate(day.agility, 3), 0);
  day.rate(day.sprint, 4);
  day.remove('skill', day.sprint, 1);
  const athlete = 'Deleting Mina Okoro hid 1 rating that you were not shown.';
  expect(day.told()).toEqual([athlete]);

  day.rate(day.sprint, 5);
  expect(day.told(day.tryoutId)).toEqual([
    'Deleting Sprint hid 2 ratings, 1 more than you were shown.',
    athlete,
  ]);
  expect(day.told('another tryout')).toEqual([]);
});

test('a rating that a change of scale hid unseen is reported until that change is undone', () => {
  const day = tryoutDay();
  day.rate(day.sprint, 4);
  day.rescale(3, 'clear', 1);
  day.rate(day.sprint, 2);
  expect(day.told()).toEqual([]);
  day.undoScale();

  day.rescale(3, 'clear', 0);
  const told = 'Changing the scale of Day one to 1–3 hid 1 rating that you were not shown.';
  expect(day.told()).toEqual([told]);
  day.rescale(10, 'convert', 0);
  expect(day.told()).toEqual([expect.stringContaining('first undo the later change')]);
  day.undoScale();
  expect(day.told()).toEqual([told]);
});

test('erasing an event warns of the skill that was deleted before it', () => {
  const day = tryoutDay();
  for (const skillId of [day.sprint, day.sprint, day.agility]) day.rate(skillId, 3);
  day.remove('skill', day.sprint, 2);
  day.remove('event', day.running, 1);
  expect(day.told()).toEqual([]);
  expect(eraseWarning(day.state, day.state.get('event', day.running)!, true)).toContain(
    'with 3 ratings and 1 other item in this list',
  );
});

test.each([
  [-DAY, '30 days left'],
  [60_000, '30 days left'],
  [28.9 * DAY, '1 day left'],
  [29.5 * DAY, 'Less than a day left'],
])('%d ms after a delete reads "%s"', (now, words) => {
  const day = tryoutDay();
  day.remove('skill', day.sprint, 0);
  expect(timeLeft(day.state, day.state.get('skill', day.sprint)!, now)).toBe(words);
});
