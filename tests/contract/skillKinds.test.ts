import { outcomeOf, put } from '@/tests/support/changes';
import { makeLeague, serverForTests, sync } from '@/tests/support/overHttp';

const server = serverForTests();
let owner;
beforeAll(async () => void (owner = await server.signUp()));

async function skillWith(fields) {
  const { eventId, tryoutId, cell, ratings } = await makeLeague(owner);
  const { body: skill } = await owner.call('POST', '/skills', { eventId, name: 'New', ...fields });
  expect(skill).toMatchObject(fields);
  return {
    ...{ skill, tryoutId, ratings },
    rate: async (entered) =>
      (await sync(owner, [put('rating', { ...cell(), skillId: skill.id, ...entered })]))[0],
    patch: async (edit) => outcomeOf(await owner.call('PATCH', `/skills/${skill.id}`, edit)),
  };
}

test('a measure takes attempts or one value, and answers give both', async () => {
  const measure = { unit: 's', lowIsBest: true, attempts: 2, worst: 6, best: 4 };
  const { rate, patch, ratings } = await skillWith({ kind: 'measure', measure });
  expect(await rate({ value: 12.4 })).toBe('200');
  expect(await ratings()).toMatchObject([{ value: 12.4, attempts: [12.4] }]);
  for (const bad of [
    { attempts: [] },
    { attempts: [1, 2, 3] },
    { value: 1e308 },
    { attempts: ['4'] },
  ]) {
    expect(await rate(bad)).toBe('400 invalid');
  }
  await rate({ attempts: [5.5, 4.5] });
  expect(await ratings()).toMatchObject([{ value: 4.5, attempts: [5.5, 4.5] }]);
  await patch({ measure: { ...measure, take: 'mean' } });
  expect(await ratings()).toMatchObject([{ value: 5 }]);
});

test('a skill’s own scale judges its ratings, and the tryout’s leaves them alone', async () => {
  const { rate, patch, ratings, tryoutId } = await skillWith({
    scale: { min: 0, max: 10, step: 1 },
  });
  expect([
    await rate({ value: 11 }),
    await rate({ attempts: [8] }),
    await rate({ value: 8 }),
  ]).toEqual(['400 off_scale', '400 invalid', '200']);
  expect((await owner.call('PATCH', `/tryouts/${tryoutId}`, { scaleMax: 3 })).status).toBe(200);
  expect(await ratings()).toMatchObject([{ value: 8 }]);
  expect(await patch({ scale: null })).toBe('409 confirm_scale');
  expect(await patch({ scale: null, confirmScale: 'convert' })).toBe('200');
  expect(await ratings()).toMatchObject([{ value: 3 }]);
});

test('a choice keeps its ratings when it is renamed, moved, or removed and put back', async () => {
  const [left, right] = ['L', 'R'].map((label, value) => ({ value, label }));
  const { rate, patch, ratings } = await skillWith({ kind: 'choice', choices: [left, right] });
  await patch({ choices: [left] });
  expect([await rate({ value: 2 }), await rate({ value: 1 })]).toEqual(['400 off_scale', '200']);
  expect(await ratings()).toEqual([]);
  await patch({ choices: [{ ...right, label: 'Right' }, left] });
  expect(await ratings()).toMatchObject([{ value: 1 }]);
});

test('a rated skill keeps its kind, and a late rating is never read as another kind', async () => {
  const { skill, rate, patch, ratings } = await skillWith({ kind: 'rating' });
  expect(await patch({ kind: 'measure' })).toBe('200');
  expect(await rate({ value: 4, scaleId: skill.scaleId })).toBe('200');
  expect(await ratings()).toEqual([]);
  await rate({ value: 4.52 });
  expect(await patch({ kind: 'rating', confirmScale: 'clear' })).toBe('400 has_ratings');
});
