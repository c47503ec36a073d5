import { setTimeout as sleep } from 'node:timers/promises';
import { pullWhole } from '@/scripts/lib/pullWhole';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { leaguePlan } from '@/tests/support/changes';

const problemOf = (call) => call.catch(({ problem }) => problem);

onBothServers((backend) => {
  async function signUp(name) {
    const { token, user } = await newAccount(backend.api, name);
    return { ...backend.api.as(token), user };
  }
  async function joinedLeague() {
    const [owner, coach] = await Promise.all([signUp('Owner'), signUp('Caoch')]);
    const { leagueId, changes } = leaguePlan();
    await owner.push({ changes });
    const { code } = await owner.createInvite(leagueId);
    await coach.join(code);
    // A code made in the very millisecond of a removal counts as newer.
    await sleep(2);
    const coachsName = async () =>
      (await pullWhole(owner, leagueId)).rows.find(({ userId }) => userId === coach.user.id)
        .displayName;
    return { owner, coach, leagueId, code, coachsName };
  }

  test('only the owner sees the coaches’ emails', async () => {
    const { owner, coach, leagueId } = await joinedLeague();
    const emailsFor = async (who) =>
      (await who.listMembers(leagueId)).members.flatMap(({ email }) => email ?? []).sort();
    expect(await emailsFor(owner)).toEqual([owner.user.email, coach.user.email].sort());
    expect(await emailsFor(coach)).toEqual([]);
  });

  test('a coach leaves and comes back by the same code, unless they were removed', async () => {
    const { owner, coach, leagueId, code } = await joinedLeague();
    expect((await problemOf(owner.leaveLeague(leagueId))).code).toBe('owner_stays');
    await coach.leaveLeague(leagueId);
    expect((await problemOf(coach.leaveLeague(leagueId))).code).toBe('not_member');
    await coach.join(code);
    await owner.removeMember(leagueId, coach.user.id);
    expect((await problemOf(coach.join(code))).message).toBe(
      'This code is from before you were removed.',
    );
    await owner.revokeInvite(leagueId, code);
    expect(await problemOf(coach.join(code))).toEqual({
      code: 'code_expired',
      message: 'This code was withdrawn.',
    });
  });

  test('Rule 18: a removed coach keeps their name, as corrected, until they delete the account', async () => {
    const { owner, coach, leagueId, coachsName } = await joinedLeague();
    await owner.removeMember(leagueId, coach.user.id);
    expect((await problemOf(coach.rename('\u200b'))).code).toBe('invalid');
    expect((await coach.rename(' Coach ')).user.displayName).toBe('Coach');
    expect(await coachsName()).toBe('Coach');
    await coach.deleteAccount();
    expect(await coachsName()).toBe('Former coach');
  });

  test('Rule 8: a deleted account is told from a session that ended', async () => {
    const [deleted, ended] = await Promise.all([signUp('One'), signUp('Other')]);
    await Promise.all([deleted.deleteAccount(), ended.signOut()]);
    expect(await problemOf(deleted.push({ changes: [] }))).toMatchObject({
      code: 'unauthorized',
      accountDeleted: true,
    });
    expect(await problemOf(ended.listLeagues())).toEqual({
      code: 'unauthorized',
      message: 'Sign in again.',
      signedOut: true,
    });
  });
});
