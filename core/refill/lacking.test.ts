import { evaluationKey, memberKey } from '../league/keys';
import { LeagueState } from '../league/state';
import { lackingIn } from './lacking';

function leagueWithNotesBy(...coachIds: string[]) {
  const state = new LeagueState('league');
  for (const userId of coachIds) {
    const id = memberKey('league', userId);
    state.put({ kind: 'member', id, userId, role: 'coach', displayName: userId, since: 0 });
    const note = { text: 'Quick', at: 5 };
    state.put({ kind: 'evaluation', id: evaluationKey('day', 'mina', userId), ratings: [], note });
  }
  return state;
}

test.each([
  [['Dana'], 1],
  [['Dana again'], 1],
  [['Dana again', 'Lee again'], 0],
])('of two notes with one time, those back from %j leave %i lacking', (back, count) => {
  const before = leagueWithNotesBy('Dana', 'Lee');
  expect(lackingIn(before, leagueWithNotesBy(...back), 'day').count).toBe(count);
});
