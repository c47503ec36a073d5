import { setTimeout as pause } from 'node:timers/promises';
import { note } from '@/sync/newChanges';
import { newAccount, onBothServers } from '@/tests/support/bothServers';
import { eventually } from '@/tests/support/eventually';
import { diskText, NONE, openPhone, tryoutDay } from './phones';

onBothServers((backend) => {
  let day, owner, coach, tap, shown;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, shown } = day);
    await coach.sync();
  });
  const ownersNote = () =>
    day.submit(owner, note({ tryoutId: day.tryoutId, athleteId: day.athleteIds[0] }, 'Cut her'));
  async function setPrivate(ownRatingsOnly) {
    day.editTryout({ ownRatingsOnly });
    await owner.sync();
  }

  test('Rule 23: a coach’s phone drops the others’ ratings and notes, and gets them back later', async () => {
    tap(owner, 0, 5);
    ownersNote();
    tap(coach, 1, 2);
    for (const phone of [owner, coach, owner]) await phone.sync();
    await coach.restart();
    expect([shown(coach), diskText(coach).includes('Cut her')]).toEqual([[5, 2, NONE], true]);

    await setPrivate(true);
    tap(owner, 2, 1);
    for (const phone of [owner, coach]) await phone.sync();
    expect(shown(coach)).toEqual([NONE, 2, NONE]);
    await coach.restart();
    expect([shown(coach), diskText(coach).includes('Cut her')]).toEqual([[NONE, 2, NONE], false]);
    expect(await day.onServer()).toEqual([5, 2, 1]);

    await pause(5);
    day.editTryout({ status: 'closed' });
    await setPrivate(false);
    await coach.sync();
    expect(shown(coach)).toEqual([5, 2, 1]);
  });

  test('Rule 23: no pull gives them, even one that asks for the others’ part', async () => {
    await setPrivate(true);
    const after = day.view(owner).cursor;
    ownersNote();
    tap(coach, 1, 2);
    for (const phone of [owner, coach]) await phone.sync();

    const fill = { part: `${day.tryoutId}.others`, commit: 0, id: '' };
    const requests = [{ after: '' }, { after }, { after, size: 1 }, { after: '', fill }];
    for (const request of requests) {
      const page = await backend.api.as(coach.session.token).pull(day.leagueId, request);
      expect(JSON.stringify(page.rows)).not.toContain('Cut her');
      expect(page.skipped?.[fill.part]).toBeUndefined();
    }
    const newPhone = await openPhone(backend.api, coach.session);
    await newPhone.sync();
    expect(shown(newPhone)).toEqual([NONE, 2, NONE]);
  });

  test('Rule 23: the socket gives a rating to its coach and the owner alone', async () => {
    const other = await newAccount(backend.api, 'Other');
    const { code } = await owner.client.online((api) => api.createInvite(day.leagueId));
    await backend.api.as(other.token).join(code);
    await setPrivate(true);

    const heard: unknown[] = [];
    const stops = [owner.session, coach.session, other].map(({ token }, at) =>
      backend.api.as(token).listen({
        onConnect: () => {},
        onMoved: (_, page) => (heard[at] = page?.rows.length),
      }),
    );
    try {
      let value = 0;
      // A socket hears nothing until it has connected, so the coach rates until all three have.
      await eventually(async () => {
        tap(coach, 0, 1 + (value++ % 5));
        await coach.sync();
        expect(heard).toEqual([1, 1, 0]);
      });
    } finally {
      for (const stop of stops) stop();
    }
  });
});
