import { upsert } from '@/scripts/lib/leaguePlan';
import { note } from '@/sync/newChanges';
import { onBothServers } from '@/tests/support/bothServers';
import { eventually } from '@/tests/support/eventually';
import { submitSampleLeague } from '@/tests/support/sampleLeague';
import { DAY_MS, NONE, noSignal, openPhone, tryoutDay } from './phones';

const never = () => new Promise(() => {});

onBothServers((backend) => {
  let day;
  beforeEach(async () => void (day = await tryoutDay(backend.api)));

  /** Lets a phone pull this many pages of one row each, and then lose its signal. */
  function pullOnly(phone, pages: number, seen = []) {
    const { pull } = backend.api.as(phone.session.token);
    phone.intercept.pull = async (_call, id, request) => {
      if (pages-- <= 0) return noSignal();
      const page = await pull(id, { ...request, size: 1 });
      seen.push(...page.rows);
      return page;
    };
    return phone.sync();
  }

  async function bothRateEveryone() {
    const { owner, coach, athleteIds, tap } = day;
    for (const id of athleteIds) {
      tap(owner, 0, 2, id);
      tap(coach, 0, 4, id);
    }
    for (const phone of [owner, coach, owner]) await phone.sync();
  }

  /** The pages that the socket would carry for each of the owner's ratings, and a way to hear them. */
  async function pagesOfRatings(values: number[]) {
    const { owner, coach, leagueId, tap, view } = day;
    let socket;
    coach.intercept.listen = (_connect, listeners) => ((socket = listeners), () => {});
    coach.client.start();
    await coach.sync();
    const pages = [];
    for (const value of values) {
      const after = view(owner).cursor;
      tap(owner, 0, value);
      await owner.sync();
      pages.push(await backend.api.as(coach.session.token).pull(leagueId, { after }));
    }
    const pulls = (coach.intercept.pull = jest.fn((call) => call()));
    return { pages, pulls, hear: (page) => socket.onMoved(leagueId, page) };
  }

  test('Rule 20: what scoring needs comes first, and each page is kept across a restart', async () => {
    const { coach, tryoutId, view, shown } = day;
    await bothRateEveryone();
    const phone = await openPhone(backend.api, coach.session);
    const [seen, stages] = [[], new Set()];
    for (let round = 0; round < 20; round++) {
      await pullOnly(phone, 1, seen);
      await phone.restart();
      const { copy } = view(phone);
      const skills = view(phone).setup(tryoutId)?.skills.length;
      const athletes = view(phone).athletes().length;
      const mine = copy.hasMine(tryoutId) ? 'all mine' : 'not all mine';
      stages.add(
        athletes || skills
          ? `${athletes}×${skills}, ${mine}, ${copy.ratingsOf(tryoutId)}`
          : 'nothing',
      );
    }
    expect([...stages]).toEqual([
      'nothing',
      '3×3, not all mine, arriving',
      '3×3, all mine, arriving',
      '3×3, all mine, whole',
    ]);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(seen.length);
    expect(shown(phone)[0]).toBe(3);
  });

  test('Rule 12: a pull in pages misses no row that is rewritten between them', async () => {
    const { owner, coach, athleteIds, tap, submit, view, shown } = day;
    await bothRateEveryone();
    const phone = await openPhone(backend.api, coach.session);
    for (let round = 0; round < 24; round++) {
      await pullOnly(phone, 1);
      const [id, next] = [athleteIds[round % 3], athleteIds[(round + 1) % 3]];
      if (round % 4 === 0) submit(owner, upsert('athlete', { id, bib: String(100 + round) }));
      for (const rated of [id, next]) tap(owner, round % 2, 1 + (round % 5), rated);
      await owner.sync();
    }
    await pullOnly(phone, Infinity);
    await phone.restart();
    const all = (one) => athleteIds.map((id) => [view(one).athlete(id).bib, shown(one, id)]);
    expect(all(phone)).toEqual(all(owner));
  });

  test('Rule 7: an accepted rating stays on screen while the page with its row is still to come', async () => {
    const { coach, athleteIds, tryoutId, tap, view, shown } = day;
    const { cursor } = view(coach);
    for (const id of athleteIds) tap(coach, 0, 4, id);
    await pullOnly(coach, 0);
    await pullOnly(coach, 1);
    await coach.restart();
    expect([view(coach).cursor === cursor, view(coach).copy.hasMine(tryoutId)]).toEqual([
      false,
      false,
    ]);
    expect(athleteIds.map((id) => shown(coach, id)[0])).toEqual([4, 4, 4]);
  });

  test('Rule 7: a page from the socket needs no pull, and one that comes twice does nothing', async () => {
    const { coach, shown } = day;
    const { pages, pulls, hear } = await pagesOfRatings([1, 2, 3]);
    for (const place of [0, 1, 2, 0, 1]) hear(pages[place]);
    await eventually(() => expect(shown(coach)[0]).toBe(3));
    await new Promise(setImmediate);
    await coach.restart();
    expect([shown(coach)[0], pulls.mock.calls]).toEqual([3, []]);
  });

  test.each([
    ['is taken', (cursor) => cursor, 0],
    ['of another history is dropped for a pull', (cursor) => `${cursor}0`, 1],
  ])('Rule 7: a merged page that spans the cursor %s', async (_, named, pullCount) => {
    const { coach, shown } = day;
    const { pages, pulls, hear } = await pagesOfRatings([1, 2]);
    hear(pages[0]);
    hear({ ...pages[1], after: pages[0].after, via: [named(pages[0].cursor)] });
    await eventually(() => expect(shown(coach)[0]).toBe(2));
    expect(pulls).toHaveBeenCalledTimes(pullCount);
  });

  test('Rule 7: a coach who keeps rating pulls only when a page is overdue', async () => {
    const { coach, leagueId, tap, view } = day;
    const { pulls, hear } = await pagesOfRatings([]);
    async function rate(value) {
      const after = view(coach).cursor;
      tap(coach, 0, value);
      await endWait(0);
      await eventually(() => expect(coach.client.status().waiting).toBe(0));
      return backend.api.as(coach.session.token).pull(leagueId, { after });
    }
    async function endWait(ms) {
      const [action] = [...coach.timers].findLast(([, wait]) => wait === ms);
      coach.timers.delete(action);
      action();
      await new Promise(setImmediate);
    }
    hear(await rate(1));
    const { cursor } = await rate(2);
    await endWait(2000);
    expect(pulls).not.toHaveBeenCalled();
    await endWait(2000);
    await eventually(() => expect(view(coach).cursor).toBe(cursor));
  });

  test('Rule 7: a page that does not start at the cursor is dropped for a pull', async () => {
    const { coach, shown } = day;
    const { pages, pulls, hear } = await pagesOfRatings([1, 2, 3]);
    const values = new Set();
    coach.client.changed.subscribe(() => values.add(shown(coach)[0]));
    hear(pages[1]);
    await eventually(() => expect(shown(coach)[0]).toBe(3));
    expect([values.has(2), pulls.mock.calls.length]).toEqual([false, 1]);
  });

  test('Rule 2: a tryout closed over 30 days ago is fetched when it is opened, and then kept', async () => {
    const { owner, coach, tryoutId, editTryout, view, shown } = day;
    await bothRateEveryone();
    editTryout({ status: 'closed' });
    await owner.sync();
    const realNow = Date.now;
    async function newPhoneAfter(days) {
      jest.spyOn(Date, 'now').mockImplementation(() => realNow() + days * DAY_MS);
      const phone = await openPhone(backend.api, coach.session);
      phone.intercept.listLeagues = phone.intercept.pull = async (call) => ({
        ...(await call()),
        serverTime: new Date(Date.now()).toISOString(),
      });
      await phone.sync();
      return phone;
    }
    expect(view(await newPhoneAfter(29)).copy.ratingsOf(tryoutId)).toBe('whole');
    const phone = await newPhoneAfter(31);
    expect([view(phone).copy.ratingsOf(tryoutId), view(phone).state.all('evaluation')]).toEqual([
      'absent',
      [],
    ]);

    await view(phone).copy.open(tryoutId);
    await eventually(() => expect(view(phone).copy.ratingsOf(tryoutId)).toBe('whole'));
    phone.isOffline = true;
    await phone.restart();
    expect([view(phone).copy.ratingsOf(tryoutId), shown(phone)[0]]).toEqual(['whole', 3]);
  });

  test('Rule 20: a rating, another league and a Join do not wait behind a pull', async () => {
    const { owner, coach, leagueId, tap, onServer, view } = day;
    const other = submitSampleLeague(owner.client).leagueId;
    const { code } = await owner.client.online((api) => api.createInvite(other));
    const pulls = (coach.intercept.pull = jest.fn((call, id) =>
      id === leagueId ? never() : call(),
    ));
    void coach.sync();
    await eventually(() => expect(pulls).toHaveBeenCalled());
    expect(view(coach).copy.isUpToDate).toBe(true);

    tap(coach, 0, 4);
    coach.fireTimers();
    await eventually(async () => expect((await onServer())[0]).toBe(4));
    expect(view(coach).copy.isUpToDate).toBe(false);
    const joined = jest.fn();
    void coach.client.online((api) => api.join(code)).then(joined);
    await eventually(() => {
      coach.fireTimers();
      expect([joined.mock.calls.length, coach.client.leagues().length]).toEqual([1, 2]);
    });
    await coach.client.close();
  });

  test('Rule 20: a league whose pushes fail holds back no other', async () => {
    const { owner, leagueId, tap, onServer } = day;
    owner.intercept.push = (send, { changes }) =>
      changes[0].leagueId === leagueId ? send() : noSignal();
    submitSampleLeague(owner.client);
    await owner.sync();
    expect((await onServer())[0]).toBe(NONE);
    owner.timers.clear();
    tap(owner, 0, 4);
    owner.fireTimers();
    await eventually(async () => expect((await onServer())[0]).toBe(4));
  });

  test('Rule 20: pushes shrink to fit, and do not grow back to a size that failed', async () => {
    const { owner, leagueId, tryoutId, submit } = day;
    const sizes = [];
    owner.intercept.push = (send, { changes }) =>
      sizes.push(changes.length) && changes.length > 40 ? noSignal() : send();
    const ids = Array.from({ length: 200 }, () => owner.client.newId());
    submit(
      owner,
      ...ids.map((id) => upsert('athlete', { id, leagueId, firstName: 'A', lastName: 'B' })),
    );
    submit(owner, ...ids.map((athleteId) => note({ tryoutId, athleteId }, 'Quick on the turn')));
    for (let tries = 0; tries < 10; tries++) await owner.sync();
    // The first failure is taken for a lost signal.
    const failed = sizes.filter((size) => size > 40).slice(1);
    expect(failed.length).toBeGreaterThan(2);
    expect(owner.client.status().waiting).toBe(0);
    expect(failed.slice(1).every((size, at) => size < failed[at])).toBe(true);
  });
});
