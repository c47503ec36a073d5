import { runJob } from '@/core/utils/job';
import { merging } from '@/core/roster/merging';
import { undoImport } from '@/core/roster/importChanges';
import { upsert } from '@/scripts/lib/leaguePlan';
import { lastImportPreference } from '@/sync/lastImport';
import { rating } from '@/sync/newChanges';
import { HEADINGS, planOf, tableOf } from '@/tests/rosterText';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { runImport } from './runImport';

test('an import that is cut off and run again adds everybody once', async () => {
  const { client, view, leagueId } = await sampleOwner();
  const before = view.athletes().length;
  const rows = Array.from({ length: 600 }, (_, at) => `P${at},Sample,${at % 2 ? 100 + at : ''}`);
  const table = tableOf('First,Last,Bib', ...rows);

  const cutOff = runImport(client, leagueId, planOf(table, view), 'roster.csv');
  cutOff.next();
  const { done } = cutOff.next().value;
  expect(view.athletes()).toHaveLength(before + done);

  const plan = planOf(table, view);
  expect(plan.unchanged).toBe(done);
  await runJob(runImport(client, leagueId, plan, 'roster.csv'), () => {});
  await client.syncNow();
  expect(client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
  expect(view.athletes()).toHaveLength(before + 600);
});

test('undoing an import spares later edits and a matched walk-up, and can be redone', async () => {
  const { client, view, leagueId, tryoutId, athleteIds, skillIds } = await sampleOwner();
  const roster = () =>
    view
      .athletes()
      .map(({ firstName, bib, ageGroup, notes }) => [firstName, bib, ageGroup, notes].join())
      .sort();
  const table = tableOf(HEADINGS, 'Mina Okoro,2016,8,U11,Fast', 'Ivy Marsh,2016,61,U10,');
  await runJob(runImport(client, leagueId, planOf(table, view), 'roster.csv'), () => {});
  const record = JSON.parse(JSON.stringify(client.preferences.get(lastImportPreference(leagueId))));

  const [ivy, walkUp] = [record.addedIds[0], client.newId()];
  client.submit(leagueId, [
    upsert('athlete', { id: athleteIds[0], ageGroup: 'U12' }),
    upsert('walkUp', { id: walkUp, tryoutId, bib: '61', firstName: 'Walker' }),
    rating({ tryoutId, athleteId: walkUp }, skillIds[0], 4),
    rating({ tryoutId, athleteId: ivy }, skillIds[1], 2),
    merging(walkUp, ivy),
  ]);
  const imported = roster();

  const undo = view.read(undoImport, record);
  expect(undo).toMatchObject({ athletes: 1, ratings: 1 });
  client.submit(leagueId, undo.changes);
  await client.syncNow();
  expect(roster()).toEqual(['José,12,U12,', 'Mina,7,U12,', 'Tess,15,U10,', 'Walker,,,']);
  expect(view.scorecard(tryoutId, walkUp).average).toBe(4);

  client.submit(leagueId, undo.redo);
  await client.syncNow();
  expect(roster()).toEqual(imported);
  expect(view.scorecard(tryoutId, ivy).average).toBe(3);
  expect(client.status()).toMatchObject({ waiting: 0, notSaved: 0 });
});

test('erasing an athlete, on any device, takes their notes out of what this device remembers', async () => {
  const { client, openDevice, view, leagueId, tryoutId, athleteIds } = await sampleOwner();
  for (const note of ['Has asthma', 'Inhaler in bag']) {
    const table = tableOf(
      HEADINGS,
      `Mina Okoro,2016,7,U10,${note}`,
      `Ivy Marsh,2016,61,U10,${note.length}`,
    );
    await runJob(runImport(client, leagueId, planOf(table, view), 'roster.csv'), () => {});
  }
  const longNote = `longNote/${leagueId}/${tryoutId}/${athleteIds[0]}`;
  client.preferences.set(longNote, 'Too long to send');
  await client.syncNow();
  const record = () => JSON.stringify(client.preferences.get(lastImportPreference(leagueId)));
  expect(record()).toMatch(/asthma.*Inhaler/);

  const other = await openDevice();
  other.submit(leagueId, [{ entity: 'athlete', op: 'delete', payload: { id: athleteIds[0] } }]);
  await other.syncNow();
  await other.online((api) => api.erase('athlete', athleteIds[0]));
  await client.syncNow();

  expect(record()).not.toMatch(/asthma|Inhaler/);
  expect(client.preferences.get(longNote)).toBeUndefined();
  expect(view.read(undoImport, JSON.parse(record())).changes).toMatchObject([
    { payload: { notes: '10' } },
  ]);
});
