import { setTimeout as pause } from 'node:timers/promises';
import { surprisesIn } from '@/app/deleted/surprises';
import { ratingsUnder, recentlyDeleted } from '@/core/reading/deleted';
import { upsert } from '@/scripts/lib/leaguePlan';
import { onBothServers } from '@/tests/support/bothServers';
import { NONE, openPhone, reasons, tryoutDay } from './phones';

const deletion = (entity, payload) => ({ entity, op: 'delete', payload });

onBothServers((backend) => {
  let day, owner, coach, tap, editTryout, onServer, submit, view;
  beforeEach(async () => {
    day = await tryoutDay(backend.api);
    ({ owner, coach, tap, editTryout, onServer, submit, view } = day);
    coach.isOffline = true;
  });
  const undoScale = () => editTryout({ undoScale: view(owner).setup(day.tryoutId).scale.id });

  test('Rule 16: a late rating follows a scale converted twice', async () => {
    tap(coach, 0, 4);
    editTryout({ scaleMin: 0, scaleMax: 10, confirmScale: 'convert' });
    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    await owner.sync();
    await coach.sync();
    expect((await onServer())[0]).toBe(16);
  });

  test('Rule 16: a change of scale alters no stamp, so an earlier offline correction wins', async () => {
    tap(coach, 0, 1);
    await coach.sync();
    coach.isOffline = true;
    tap(coach, 0, 4);
    await pause(20);
    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    await owner.sync();
    await coach.sync();
    expect((await onServer())[0]).toBe(15);
  });

  test('Rule 16: a correction that no longer fits leaves the skill unrated, and the coach is told', async () => {
    tap(coach, 0, 2);
    tap(coach, 1, 3);
    await coach.sync();
    coach.isOffline = true;
    tap(coach, 0, 5);
    editTryout({ scaleMax: 3, confirmScale: 'clear' });
    await owner.sync();
    await coach.sync();
    await coach.restart();
    expect([await onServer(), reasons(coach)]).toEqual([[NONE, 3, NONE], []]);
    expect(coach.client.uncounted()).toMatchObject([{ skillId: day.skillIds[0], value: 5 }]);

    coach.client.dismissUncounted();
    editTryout({ scaleMax: 2, confirmScale: 'clear' });
    await owner.sync();
    await coach.sync();
    expect(coach.client.uncounted()).toMatchObject([{ skillId: day.skillIds[1], value: 3 }]);
    undoScale();
    await owner.sync();
    await coach.sync();
    expect(coach.client.uncounted()).toEqual([]);
  });

  test('Rule 17: the owner’s ratings on an offline scale count, also after converting instead', async () => {
    owner.isOffline = true;
    editTryout({ scaleMax: 3, confirmScale: 'clear', ratingsShown: 0 });
    tap(owner, 1, 2);
    tap(coach, 0, 5);
    await coach.sync();
    await owner.sync();
    expect([await onServer(), reasons(owner)]).toEqual([[NONE, 2, NONE], []]);
    expect(surprisesIn(view(owner).state)).toMatchObject([{ hidden: 1, shown: 0 }]);

    undoScale();
    editTryout({ scaleMax: 3, confirmScale: 'convert' });
    await owner.sync();
    expect(await onServer()).toEqual([3, 2, NONE]);
  });

  test('Rule 17: ratings come back exactly if the tryout’s scales are undone before a skill’s own', async () => {
    const [id] = day.skillIds;
    const changed = (change) => (change(), view(owner).setup(day.tryoutId).scale.id);
    tap(owner, 0, 5);
    const first = changed(() => editTryout({ lowIsBest: true }));
    // The tryout's undo takes this back too.
    submit(owner, upsert('skill', { id, scale: null }));
    editTryout({ undoScale: first });
    const narrow = changed(() => editTryout({ scaleMax: 3, confirmScale: 'clear' }));
    const wide = changed(() => editTryout({ scaleMax: 5, confirmScale: 'clear' }));
    const scale = { min: 0, max: 10, step: 1 };
    submit(owner, upsert('skill', { id, scale, confirmScale: 'convert' }));
    editTryout({ undoScale: wide });
    editTryout({ undoScale: narrow });
    const own = view(owner).state.get('skill', id).scales.at(-1).id;
    submit(owner, upsert('skill', { id, undoScale: own }));
    await owner.sync();
    expect([(await onServer())[0], reasons(owner)]).toEqual([5, []]);

    editTryout({ scaleMin: 0, scaleMax: 20, confirmScale: 'convert' });
    expect(day.shown(owner)[0]).toBe(20);
  });

  describe('Rule 16: if another device’s scale has changed what an undo goes back to', () => {
    const own = { scale: { min: 1, max: 4, step: 1 }, confirmScale: 'clear' };
    const editSkill = (fields) =>
      submit(owner, upsert('skill', { id: day.skillIds[0], ...fields }));
    const narrow = () => editTryout({ scaleMax: 2, confirmScale: 'convert' });
    beforeEach(async () => {
      const second = await openPhone(backend.api, owner.session);
      await second.sync();
      submit(second, upsert('tryout', { id: day.tryoutId, scaleMax: 3, confirmScale: 'convert' }));
      await second.sync();
      await pause(5);
      owner.isOffline = true;
    });

    test('words and bands are converted from the steps that were shown', async () => {
      narrow();
      undoScale();
      editTryout({ stepLabels: [{ value: 3, label: 'Fair' }] });
      editSkill({ kind: 'measure', measure: { bands: [{ limit: 4, value: 3 }] } });
      await owner.sync();
      const { scale, labels, skills } = view(owner).setup(day.tryoutId);
      expect([scale.max, labels.stepLabels, skills[0].measure.bands]).toEqual([
        3,
        [{ value: 2, label: 'Fair' }],
        [{ limit: 4, value: 2 }],
      ]);
    });

    test.each([
      [
        'after the undo',
        [() => editSkill(own), narrow, () => undoScale(), () => editSkill({ scale: null })],
      ],
      [
        'before the undo',
        [() => editSkill(own), narrow, () => editSkill({ scale: null }), () => undoScale()],
      ],
    ])(
      'a skill that went back to the tryout’s %s takes a rating as it was shown',
      async (_, steps) => {
        for (const step of steps) step();
        tap(owner, 0, 5);
        await owner.sync();
        expect(reasons(owner)).toEqual([]);
        const stored = view(owner).state.all('evaluation')[0].ratings[0];
        const { history } = view(owner).setup(day.tryoutId).skills[0];
        expect([stored.value, history[stored.scale].max]).toEqual([5, 5]);
      },
    );
  });

  test('Rule 16: two offline changes of scale apply in order to a rating that synced meanwhile', async () => {
    owner.isOffline = true;
    editTryout({ scaleMax: 3, confirmScale: 'clear' });
    editTryout({ scaleMax: 10, confirmScale: 'convert' });
    tap(coach, 0, 3);
    await coach.sync();
    await owner.sync();
    expect((await onServer())[0]).toBe(10);
  });

  test('Rule 16: converting moves the words with the ratings', async () => {
    editTryout({ stepLabels: [{ value: 4, label: 'Good' }] });
    tap(coach, 0, 4);
    editTryout({ scaleMax: 10, confirmScale: 'convert' });
    await owner.sync();
    await coach.sync();
    expect(day.shown(coach)[0]).toBe(8);
    expect(view(coach).setup(day.tryoutId).labels.stepLabels).toEqual([
      { value: 8, label: 'Good' },
    ]);
  });

  test('Rule 17: deleting an event that gained a rated skill is reported, and can be undone', async () => {
    const id = owner.client.newId();
    submit(owner, upsert('event', { id, tryoutId: day.tryoutId, name: 'Empty' }));
    for (const athleteId of day.athleteIds) tap(coach, 0, 4, athleteId);
    tap(owner, 0, 2);
    const tablet = await openPhone(backend.api, owner.session);
    for (const phone of [coach, owner, tablet]) await phone.sync();
    owner.isOffline = true;
    submit(tablet, upsert('skill', { id: day.skillIds[0], eventId: id }));
    await tablet.sync();
    submit(owner, deletion('event', { id, ratingsShown: 0 }));
    await owner.sync();
    expect(surprisesIn(view(owner).state)).toMatchObject([{ hidden: 4, shown: 0 }]);
    submit(owner, upsert('event', { id, restore: true }));
    await owner.sync();
    expect(await onServer()).toEqual([NONE, NONE, 3]);
  });

  test('Rule 14: the ratings of a skill deleted just before its event are counted once', async () => {
    submit(
      owner,
      deletion('skill', { id: day.skillIds[0] }),
      deletion('event', { id: day.eventId }),
    );
    await owner.sync();
    for (const skill of [0, 1, 2]) tap(coach, skill, 4);
    await coach.sync();
    await owner.sync();
    const { state } = view(owner);
    const counts = recentlyDeleted(state).map((row) => [row.kind, ratingsUnder(state, row)]);
    expect([Object.fromEntries(counts), reasons(coach)]).toEqual([{ skill: 1, event: 2 }, []]);
  });
});
