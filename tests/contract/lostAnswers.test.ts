import { newcomer } from '@/scripts/lib/apiCaller';
import { issueResetCode } from '@/server/accounts/passwordReset';
import { NoConnection, type Api } from '@/sync/api/api';
import { findingLostAnswers } from '@/sync/api/lostAnswers';
import { MemoryApi } from '@/sync/api/memoryApi';
import { noSignal, openPhone, tryoutDay } from '@/tests/rules/phones';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { testEnvironment } from '@/tests/support/environment';

/** The app's `Api`, over a link that drops the answers of the next `link.losses` calls. */
function overLossyLink(real: Api) {
  const link = { losses: 0 };
  const lossy = (calls) =>
    new Proxy(calls, {
      get: (_calls, name) =>
        name === 'as'
          ? (token) => lossy(calls.as(token))
          : (...inputs) => {
              const answer = calls[name](...inputs);
              return link.losses-- > 0 ? answer.then(noSignal, noSignal) : answer;
            },
    });
  const api = findingLostAnswers(testEnvironment(lossy(real)));

  /** With one answer lost the call succeeds. With two it fails, and the user's next try succeeds. */
  async function losing(losses, call) {
    link.losses = losses;
    if (losses > 1) await expect(call()).rejects.toBeInstanceOf(NoConnection);
    return call();
  }
  return { api, link, losing };
}

onBothServers((backend) => {
  async function setUp() {
    const day = await tryoutDay(backend.api);
    const lossy = overLossyLink(backend.api);
    const [owner, coach] = [day.owner, day.coach].map(({ session }) => lossy.api.as(session.token));
    return { ...lossy, day, leagueId: day.leagueId, owner, coach };
  }

  async function resetCodeFor(email) {
    const { api } = backend;
    if (!(api instanceof MemoryApi)) return /is (\w+)/.exec((await issueResetCode(email)).text)[1];
    await api.forgotPassword(email);
    return api.accounts.resetCodes.get(email);
  }

  describe.each([1, 2])('with %i lost answers', (losses) => {
    test('an account is made, renamed, reset, signed out of and deleted', async () => {
      const { api, losing } = overLossyLink(backend.api);
      const fields = newcomer('Caoch');
      const { email } = fields;
      const first = await losing(losses, () => api.signUp(fields));
      const { user } = await losing(losses, () => api.as(first.token).rename('Coach'));
      expect(user).toMatchObject({ email, displayName: 'Coach' });
      await losing(losses, () => api.as(first.token).signOut());
      await expect(api.as(first.token).listLeagues()).rejects.toThrow('Sign in again.');

      await losing(losses, () => api.forgotPassword(email));
      const reset = { email, code: await resetCodeFor(email), password: 'a whole new whistle' };
      const second = await losing(losses, () => api.resetPassword(reset));
      expect(second.user).toEqual(user);
      await losing(losses, () => api.as(second.token).deleteAccount());
      await expect(api.signIn(reset)).rejects.toThrow('Wrong email or password');
    });

    test('one code is made, joined by and revoked', async () => {
      const { owner, coach, leagueId, losing } = await setUp();
      const [earlier] = await owner.listInvites(leagueId);
      const invite = await losing(losses, () => owner.createInvite(leagueId));
      expect(await owner.listInvites(leagueId)).toEqual([earlier, invite]);

      await losing(losses, () => coach.leaveLeague(leagueId));
      expect((await coach.listLeagues()).leagues).toEqual([]);
      const joined = await losing(losses, () => coach.join(invite.code));
      expect(joined).toMatchObject({ id: leagueId, role: 'coach' });
      await losing(losses, () => owner.revokeInvite(leagueId, invite.code));
      expect(await owner.listInvites(leagueId)).toEqual([earlier]);
    });

    test('a coach is removed, an athlete erased and the league deleted', async () => {
      const { day, owner, leagueId, losing } = await setUp();
      await losing(losses, () => owner.removeMember(leagueId, day.coach.session.user.id));
      expect((await owner.listMembers(leagueId)).members).toHaveLength(1);

      const [id] = day.athleteIds;
      day.submit(day.owner, { entity: 'athlete', op: 'delete', payload: { id } });
      await day.owner.sync();
      await losing(losses, () => owner.erase('athlete', id));
      await day.owner.sync();
      expect(day.view(day.owner).state.get('tombstone', id)).toBeDefined();

      await losing(losses, () => owner.deleteLeague(leagueId));
      expect((await owner.listLeagues()).leagues).toEqual([]);
    });
  });

  test('once the list has shown a code whose answer was lost, the next code is new', async () => {
    const { owner, leagueId, link } = await setUp();
    link.losses = 2;
    await expect(owner.createInvite(leagueId)).rejects.toBeInstanceOf(NoConnection);
    const shown = await owner.listInvites(leagueId);
    expect(shown).toHaveLength(2);
    expect(shown).not.toContainEqual(await owner.createInvite(leagueId));
  });

  test('a refusal is still a refusal, whether or not an answer was lost', async () => {
    const { api, losing, coach, leagueId } = await setUp();
    const fields = newcomer();
    await api.signUp(fields);
    const taken = 'An account with this email already exists.';
    await expect(api.signUp(fields)).rejects.toThrow(taken);
    const stranger = { ...fields, password: 'somebody else’s' };
    await expect(losing(1, () => api.signUp(stranger))).rejects.toThrow(taken);
    await expect(losing(1, () => coach.deleteLeague(leagueId))).rejects.toThrow(/^Only the league/);
    await coach.signOut();
    await expect(losing(1, () => coach.deleteAccount())).rejects.toThrow('Sign in again.');
  });

  test('a corrected name reaches a device with no league, and outlasts its restart', async () => {
    const session = await newAccount(backend.api, 'Caoch');
    const [phone, tablet] = await Promise.all([0, 1].map(() => openPhone(backend.api, session)));
    await phone.client.rename('Coach');
    await tablet.sync();
    tablet.isOffline = true;
    await tablet.restart();
    expect([phone.client.myName(), tablet.client.myName()]).toEqual(['Coach', 'Coach']);
  });
});
