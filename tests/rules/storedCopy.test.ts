import { upsert } from '@/scripts/lib/leaguePlan';
import { Client } from '@/sync/client';
import { note } from '@/sync/newChanges';
import { fromFile } from '@/sync/storage/files';
import { memoryApi, testEnvironment } from '@/tests/support/environment';
import { backUpMemory } from '@/tests/support/memoryBackup';
import { memoryStorage } from '@/tests/support/memoryStorage';
import { DAY_MS, diskText, noSignal, openPhone, reasons, tryoutDay } from './phones';

const settled = () => new Promise(setImmediate);
const copyKeys = ({ storage }) =>
  [...storage.values.keys()].filter((key) => key.includes('/copy/'));

let api, day, serverSkew, extras;
beforeEach(async () => {
  serverSkew = 0;
  api = memoryApi(() => Date.now() + serverSkew);
  day = await tryoutDay(api);
  const { owner, coach, leagueId, tryoutId, athleteIds, submit, tap } = day;
  // Enough rows that they go into files.
  extras = Array.from({ length: 40 }, () => owner.client.newId());
  submit(
    owner,
    ...extras.map((id) => upsert('athlete', { id, leagueId, firstName: 'A', lastName: 'B' })),
  );
  submit(owner, note({ tryoutId, athleteId: athleteIds[0] }, 'Sore ankle'));
  for (const id of [athleteIds[0], ...extras]) tap(owner, 0, 2, id);
  tap(coach, 0, 4);
  for (const phone of [owner, coach, owner]) await phone.sync();
  await settled();
});

/** Starts the coach's app without opening any tryout. */
async function startOnly(phone) {
  await phone.client.close();
  const env = testEnvironment(api, { storage: phone.storage, setTimer: () => () => {} });
  phone.client = await Client.open(env, phone.session);
}

async function deleteMina() {
  const { owner, coach, athleteIds, submit } = day;
  submit(owner, { entity: 'athlete', op: 'delete', payload: { id: athleteIds[0] } });
  for (const phone of [owner, coach]) await phone.sync();
}

async function waitOffline(phone, days: number) {
  Object.assign(phone, { isOffline: true, skew: days * DAY_MS });
  await phone.client.syncNow();
  await settled();
}

test('Rule 2: a start reads my own ratings, and the other coaches’ when their tryout is opened', async () => {
  const { owner, coach, tryoutId, tap, view, shown } = day;
  await startOnly(coach);
  const { copy } = view(coach);
  expect([copy.hasMine(tryoutId), copy.ratingsOf(tryoutId)]).toEqual([true, 'loading']);
  expect(view(coach).state.all('evaluation').length).toBeLessThan(10);

  // A page that comes before the load is newer than what the load finds.
  tap(owner, 0, 5);
  for (const phone of [owner, coach]) await phone.sync();
  await copy.open(tryoutId);
  expect([copy.ratingsOf(tryoutId), shown(coach)[0]]).toEqual(['whole', 4.5]);
  expect(view(coach).state.all('evaluation')).toHaveLength(42);
});

test('Rule 22: a waiting change of kind stays on screen until its verdict, whoever’s ratings arrive', async () => {
  const { owner, coach, submit, tap, view, tryoutId, skillIds } = day;
  owner.intercept.push = noSignal;
  submit(owner, upsert('skill', { id: skillIds[1], kind: 'measure', measure: {} }));
  tap(coach, 1, 4);
  await coach.sync();
  await owner.sync();
  expect(
    view(owner)
      .state.all('evaluation')
      .flatMap(({ ratings }) => ratings),
  ).toContainEqual(expect.objectContaining({ slot: 1 }));
  await owner.restart();
  expect(view(owner).setup(tryoutId).skills[1].skillKind).toBe('measure');

  owner.intercept = {};
  await owner.sync();
  expect(view(owner).setup(tryoutId).skills[1].skillKind).toBe('rating');
  expect(reasons(owner)).toEqual(['has_ratings']);
});

test('Rule 22: whichever key the disk loses is written again from memory, with no network', async () => {
  const { coach, leagueId, tryoutId, view, shown } = day;
  for (let round = copyKeys(coach).length; round > 0; round--) {
    coach.storage.values.delete(copyKeys(coach).at(round % 2 ? 0 : -1));
    await waitOffline(coach, 0);
    expect(coach.client.isSavedForOffline(leagueId)).toBe(true);
    await coach.restart();
    expect([view(coach).copy.ratingsOf(tryoutId), shown(coach)[0]]).toEqual(['whole', 3]);
  }
});

test('Rule 22: ratings that were lost before they were loaded are not passed off as whole', async () => {
  const { coach, tryoutId, view, shown } = day;
  await startOnly(coach);
  const [key] = [...coach.storage.values].find(([, text]) => text.includes('Sore ankle'));
  coach.storage.values.set(key, '[40,');
  await view(coach).copy.open(tryoutId);
  expect(view(coach).copy.ratingsOf(tryoutId)).toBe('arriving');
  await coach.sync();
  expect([view(coach).copy.ratingsOf(tryoutId), shown(coach)[0]]).toEqual(['whole', 3]);
});

test('Rule 22: a disk with no room for the other coaches’ ratings keeps what scoring needs', async () => {
  const { coach, leagueId, tryoutId, athleteIds, view } = day;
  const disk = memoryStorage();
  const write = (key, text) =>
    text.includes('Sore ankle') ? Promise.reject(new Error('Full')) : disk.write(key, text);
  const phone = await openPhone(api, coach.session, {
    storage: { ...disk, write, isFull: () => true },
  });
  await phone.sync();
  await settled();
  expect(phone.client.isSavedForOffline(leagueId)).toBe(false);
  await phone.restart();
  expect(view(phone).scorecard(tryoutId, athleteIds[0]).mine[0]).toBe(4);
  expect(view(phone).copy.ratingsOf(tryoutId)).toBe('arriving');
});

test('Rule 7: a day of single pages leaves few files, and two tabs leave a whole copy', async () => {
  const { owner, coach, tap, shown } = day;
  const tab = await openPhone(api, coach.session, { storage: coach.storage });
  for (let count = 0; count < 1200; count++) {
    tap(owner, 1, 1 + (count % 3), extras[count % 40]);
    if (count % 10 < 9) continue;
    for (const phone of [owner, coach, tab]) await phone.sync();
    await settled();
  }
  await tab.client.close();
  await coach.restart();
  await waitOffline(coach, 0);
  expect(copyKeys(coach).length).toBeLessThan(22);
  expect(extras.map((id) => shown(coach, id))).toEqual(extras.map((id) => shown(owner, id)));
}, 120_000);

test('Rule 14: an erasure takes the name and the notes out of files that were never loaded', async () => {
  const { owner, coach, athleteIds, tryoutId, view } = day;
  await deleteMina();
  await startOnly(coach);
  expect(diskText(coach)).toMatch(/Sore ankle/);
  await owner.client.online((server) => server.erase('athlete', athleteIds[0]));
  await coach.sync();
  await settled();
  expect(view(coach).copy.ratingsOf(tryoutId)).toBe('loading');
  expect(diskText(coach)).not.toMatch(/Okoro|Sore ankle/);
  await coach.restart();
  expect(view(coach).state.all('evaluation')).toHaveLength(40);
});

test('erasing an athlete whom a closed tryout only listed does not write its ratings again', async () => {
  const { owner, athleteIds, submit, editTryout } = day;
  editTryout({ status: 'closed' });
  submit(owner, { entity: 'athlete', op: 'delete', payload: { id: athleteIds[1] } });
  await owner.sync();
  const phone = await openPhone(api, owner.session);
  await phone.sync();
  await settled();
  const write = jest.spyOn(phone.storage, 'write');
  await phone.client.online((server) => server.erase('athlete', athleteIds[1]));
  await settled();
  const kindsByFile = write.mock.calls.map(([key, text]) =>
    key.includes('/copy/') ? fromFile(text)?.map(({ kind }) => kind) : [],
  );
  expect(kindsByFile.filter((kinds) => kinds?.includes('list'))).toEqual([['list']]);
});

test('Rule 19: an erasure that a restore undid takes nothing from the copy that is pulled afresh', async () => {
  const { owner, coach, athleteIds, shown } = day;
  const restore = backUpMemory(api);
  await deleteMina();
  await owner.client.online((server) => server.erase('athlete', athleteIds[0]));
  // With no room for a manifest no save is finished, so each sweeps the files of the one before.
  const write = jest.spyOn(coach.storage, 'write').mockImplementation(async (key, text) => {
    if (key.endsWith('.manifest')) throw new Error('Full');
    coach.storage.values.set(key, text);
  });
  jest.spyOn(coach.storage, 'isFull').mockReturnValue(true);
  await coach.sync();
  await settled();
  restore();
  await coach.sync();
  await settled();
  write.mockRestore();
  for (const count of [1, 2]) {
    day.tap(coach, 1, count, extras[0]);
    await coach.sync();
    await settled();
  }
  await coach.restart();
  const fresh = await openPhone(api, owner.session);
  await fresh.sync();
  expect([shown(coach)[0], shown(fresh)[0]]).toEqual([3, 3]);
});

test('Rule 14: only the server decides that 30 days have passed', async () => {
  const { coach } = day;
  await deleteMina();
  await waitOffline(coach, 31);
  expect(diskText(coach)).toMatch(/Okoro/);
  // The server does not count a jump of its clock, so the days pass one by one.
  for (serverSkew = 0; serverSkew <= 31 * DAY_MS; serverSkew += DAY_MS) await coach.sync();
  await settled();
  expect(diskText(coach)).not.toMatch(/Okoro|Sore ankle/);
});

test('Rule 9: a delete that is undone while a phone’s clock is 60 days ahead costs nothing at a restore', async () => {
  const { owner, coach, leagueId, tryoutId, submit, tap, view } = day;
  const restore = backUpMemory(api);
  const id = owner.client.newId();
  submit(owner, upsert('athlete', { id, leagueId, firstName: 'Ada', lastName: 'Novak' }));
  for (const phone of [owner, coach]) await phone.sync();
  tap(coach, 0, 5, id);
  submit(coach, note({ tryoutId, athleteId: id }, 'Quick'));
  submit(owner, { entity: 'athlete', op: 'delete', payload: { id } });
  for (const phone of [owner, coach]) await phone.sync();
  for (const phone of [owner, coach]) await waitOffline(phone, 60);
  submit(owner, upsert('athlete', { id, restore: true }));
  for (const phone of [owner, coach]) await phone.sync();

  restore();
  for (const phone of [owner, coach, owner]) await phone.sync();
  expect(view(owner).athlete(id).lastName).toBe('Novak');
  expect(view(owner).scorecard(tryoutId, id)).toMatchObject({
    average: 5,
    otherNotes: [{ text: 'Quick' }],
  });
});
