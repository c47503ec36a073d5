import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { resultsCsv } from '@/core/export/results';
import { droppingExtras, leagueExtras } from '@/core/roster/extraColumns';
import { withHeadings } from '@/core/rules/extraColumns';
import { undoImport } from '@/core/roster/importChanges';
import { merging } from '@/core/roster/merging';
import { importWarnings } from '@/core/roster/warnings';
import { runJob } from '@/core/utils/job';
import { upsert } from '@/scripts/lib/leaguePlan';
import { lastImportPreference } from '@/sync/lastImport';
import { rating } from '@/sync/newChanges';
import { HEADINGS } from '@/tests/rosterText';
import { draftSheet } from '@/tests/support/draftSheet';
import { rosterOn } from '@/tests/support/importing';
import { sampleOwner } from '@/tests/support/sampleOwner';
import { runImport } from './runImport';

/** Its three athletes were not imported by this release, so they remember no row. */
async function league() {
  const owner = await sampleOwner();
  return { ...owner, roster: rosterOn(owner.client, owner.leagueId) };
}

const sample = (name) => [
  readFileSync(join(__dirname, '../../tests/fixtures/rosters/again', name), 'utf8'),
];
const names = (rows) => rows.map(({ name }) => name);
const kinds = ({ leftOut }) => leftOut.map(({ kind }) => kind);
const ivy = (cells = '2016,61,U10,Shy') => [HEADINGS, `Ivy Marsh,${cells}`];

test('with ids, corrected names and years are applied, and only the twin is new', async () => {
  const { roster } = await league();
  await roster.remove(roster.named('Tess').id);
  await roster.import(sample('ids-1.csv'), { 2: 'differentChild' });
  const plan = await roster.import(sample('ids-2.csv'));
  expect([names(plan.added), plan.leftOut]).toEqual([['Eva Lund'], []]);
  expect(plan.changed.map(({ edits }) => edits)).toEqual([
    { birthYear: 2016 },
    { firstName: 'Zoey', lastName: 'Brandt-Okafor' },
  ]);
});

test('without ids, near names are asked about once, and only the twin is new', async () => {
  const { roster, view } = await league();
  await roster.import(sample('names-1.csv'));
  const asked = await roster.import(sample('names-2.csv'));
  expect([names(asked.added), kinds(asked)]).toEqual([['Eva Lund'], Array(4).fill('unsure')]);

  const answers = asked.leftOut.map(({ line, maybe }) => [line, `same ${maybe[0].record.id}`]);
  await roster.import(sample('names-2.csv'), Object.fromEntries(answers));
  expect(view.athletes()).toHaveLength(3 + 6);
  expect(roster.named('Katherine').lastName).toBe('Boone');
  expect(await roster.import(sample('names-2.csv'))).toMatchObject({ unchanged: 6, sent: 0 });
});

test.each([
  ['is a row’s number', ['1,Ana,Bell', '2,Ivy,Marsh', '3,Tom,Marsh'], ['Ana Bell']],
  ['is new each season', ['8,Ivy,Marsh', '9,Tom,Marsh'], []],
  ['is a family’s', ['1,Ivy,Marsh', '1,Sam,Marsh', '2,Tom,Marsh'], ['Sam Marsh']],
])('an id that %s renames nobody', async (_, rows, added) => {
  const { roster } = await league();
  const file = (lines) => ['ID,First,Last,Born', ...lines.map((line) => `${line},2016`)];
  await roster.import(file(['1,Ivy,Marsh', '2,Tom,Marsh']));
  const plan = roster.plan(file(rows));
  expect([names(plan.added), plan.changed, plan.leftOut]).toEqual([added, [], []]);
});

test('another division’s row numbers, and an id on two rows, replace nobody', async () => {
  const { roster } = await league();
  const file = (...rows) => ['ID,First,Last,Born', ...rows];
  await roster.import(file('1,Ivy,Marsh,2016', '2,Tom,Bell,2016', '3,Sam,Roy,2016'));
  const older = roster.plan(file('1,Ivy,Chen,2011', '2,Kofi,Ode,2011', '3,Ana,Diaz,2011'));
  expect(names(older.added)).toEqual(['Ivy Chen', 'Kofi Ode', 'Ana Diaz']);
  const family = roster.plan(file('1,Kofi,Marsh,2016', '1,Ana,Marsh,2016'));
  expect([family.changed, kinds(family)]).toEqual([[], ['unsure', 'unsure']]);
  expect(kinds(roster.plan(file('1,Kofi,Ode,2016')))).toEqual(['unsure']);
});

test('ids still count when a file comes in capitals', async () => {
  const { roster } = await league();
  await roster.import(['ID,First,Last', '1,Ivy,Marsh', '2,Tom,Bell', '3,Sam,Roy']);
  const plan = roster.plan(['ID,First,Last', '1,IVY,MARSH', '2,TOM,BELL', '3,Samuel,Roy']);
  expect([plan.added, plan.leftOut]).toEqual([[], []]);
});

test('a detail that both changed stays the owner’s, unless they take the file’s', async () => {
  const { roster } = await league();
  await roster.import(ivy());
  await roster.edit(roster.named('Ivy').id, { notes: 'Shy. EpiPen in bag' });
  expect((await roster.import(ivy())).sent).toBe(0);

  const changed = ivy('2016,62,U10,Fast');
  expect((await roster.import(changed)).matched[0].changes).toEqual([
    { cell: 'bib', isDisputed: false },
    { cell: 'notes', isDisputed: true },
  ]);
  expect(roster.named('Ivy')).toMatchObject({ bib: '62', notes: 'Shy. EpiPen in bag' });
  await roster.undo();
  await roster.import(changed, { 2: 'useFile' });
  expect(roster.named('Ivy')).toMatchObject({ bib: '62', notes: 'Fast' });
});

test('a note that the owner clears is nowhere on the record, and does not come back', async () => {
  const { roster } = await league();
  await roster.import(ivy('2016,61,U10,Asthma'));
  await roster.edit(roster.named('Ivy').id, { notes: null });
  await roster.import(ivy('2016,62,U10,Asthma'));
  expect(JSON.stringify(roster.named('Ivy'))).not.toMatch(/asthma/i);
});

describe('a merged child', () => {
  test('whom two offline devices imported follows every later file, and may have a twin', async () => {
    const { roster, view, openDevice, leagueId } = await league();
    const offline = await openDevice();
    const plan = rosterOn(offline, leagueId).plan(ivy());
    await roster.import(ivy());
    await runJob(runImport(offline, leagueId, plan, 'roster.csv'), () => {});
    await offline.syncNow();
    await roster.submit();
    const [kept, extra] = view.athletes().filter(({ firstName }) => firstName === 'Ivy');
    await roster.submit(merging(extra.id, kept.id));

    for (const [bib, notes] of [
      ['62', 'Fast'],
      ['61', 'Shy'],
    ]) {
      await roster.import(ivy(`2016,${bib},U10,${notes}`));
      expect(roster.named('Ivy')).toMatchObject({ bib, notes });
    }
    expect(names(roster.plan([...ivy(), 'Ivo Marsh,2016,70,U10,']).added)).toEqual(['Ivo Marsh']);
  });

  test('takes what the file changed with them when they are parted', async () => {
    const { roster, athleteIds } = await league();
    await roster.import(ivy());
    const { id } = roster.named('Ivy');
    await roster.submit(merging(id, athleteIds[0], { bib: '61' }));
    await roster.import(ivy('2016,62,U10,Shy'));
    expect(roster.named('Mina').bib).toBe('62');
    await roster.submit(merging(id, null));
    expect([roster.named('Mina').bib, roster.named('Ivy').bib]).toEqual(['7', '62']);
  });

  test('keeps a note that was merged in since, when the import is undone', async () => {
    const { roster, athleteIds } = await league();
    await roster.import(ivy());
    await roster.edit(athleteIds[0], { notes: 'EpiPen in bag' });
    await roster.import(ivy('2016,61,U10,Fast'));
    await roster.submit(merging(athleteIds[0], roster.named('Ivy').id));
    await roster.undo();
    expect(roster.named('Ivy').notes).toContain('EpiPen in bag');
  });
});

describe('athletes who remember no row', () => {
  const FILE = [
    HEADINGS,
    'Mina Okoro,2016,8,U10,Shy',
    'José Peña,2015,13,U12,',
    'Tess Lindqvist,2016,,U10,',
  ];

  test('keep their hand edits, and are not doubled by a new name', async () => {
    const { roster, athleteIds } = await league();
    await roster.edit(athleteIds[0], { bib: '70', notes: 'EpiPen in bag' });
    await roster.edit(athleteIds[2], { firstName: 'Theresa' });
    const plan = await roster.import(FILE);
    expect([plan.added, kinds(plan)]).toEqual([[], ['unsure']]);
    await roster.import(FILE, { 4: `same ${athleteIds[2]}` });
    expect(
      roster.view
        .athletes()
        .map(({ firstName, bib, notes }) => [firstName, bib, notes].join())
        .sort(),
    ).toEqual(['José,13,', 'Mina,70,EpiPen in bag', 'Theresa,15,']);
    expect((await roster.import(FILE)).sent).toBe(0);
  });

  test('are changed again by the same file after an undo', async () => {
    const { roster } = await league();
    await roster.import(FILE);
    await roster.undo();
    expect(roster.named('José').bib).toBe('12');
    await roster.import(FILE);
    expect(roster.named('José').bib).toBe('13');
  });

  test('are not renamed by the row of a misspelt double that was merged away', async () => {
    const { roster, client, leagueId, athleteIds } = await league();
    const id = client.newId();
    await roster.edit(id, { leagueId, firstName: 'Mena', lastName: 'Okoro', birthYear: 2016 });
    await roster.submit(merging(id, athleteIds[0]));
    const plan = await roster.import([HEADINGS, 'Mina Okoro,2016,7,U10,', 'Mena Okoro,2016,,,']);
    expect(plan).toMatchObject({ added: [], changed: [], unchanged: 2 });
  });
});

test('after an undo, the same file offers everyone back with their ratings', async () => {
  const { roster, view, tryoutId, skillIds } = await league();
  await roster.import(ivy());
  const athleteId = roster.named('Ivy').id;
  await roster.submit(rating({ tryoutId, athleteId }, skillIds[0], 4));
  await roster.undo();
  expect(kinds(await roster.import(ivy()))).toEqual(['gone']);
  expect(roster.named('Ivy')).toBeUndefined();

  await roster.import(ivy('2016,62,U10,Shy'), { 2: 'bringBack' });
  expect(roster.named('Ivy')).toMatchObject({ id: athleteId, bib: '62' });
  expect(view.scorecard(tryoutId, athleteId).average).toBe(4);
  await roster.undo();
  expect(roster.named('Ivy')).toBeUndefined();
});

test('those who are not in the file can be taken off the roster, which frees their bibs', async () => {
  const { roster, view, athleteIds } = await league();
  const file = [...ivy('2016,7,U10,'), 'José Peña,soon,12,U12,', 'Tess Lindqvist,2016,15,U10,'];
  expect(roster.plan(file).missing.map(({ firstName }) => firstName)).toEqual(['Mina']);
  expect(kinds(roster.plan(file))).toEqual(['bib', 'invalid']);
  await roster.import(file, { [athleteIds[0]]: 'takeOff' });
  expect(
    view
      .athletes()
      .map(({ firstName }) => firstName)
      .sort(),
  ).toEqual(['Ivy', 'José', 'Tess']);

  const back = [HEADINGS, 'Mina Okoro,2016,8,U10,'];
  expect(kinds(roster.plan(back))).toEqual(['gone']);
  expect(roster.plan(back, { 2: 'bringBack' }).changed[0].edits).toEqual({
    bib: '8',
    offRoster: false,
  });
  await roster.undo();
  expect(
    view
      .athletes()
      .map(({ firstName }) => firstName)
      .sort(),
  ).toEqual(['José', 'Mina', 'Tess']);
});

test('the summary warns of an emptied tryout and of a bib that comes to be shared', async () => {
  const { roster, view, tryoutId } = await league();
  await roster.submit(upsert('tryout', { id: tryoutId, name: 'Spring', ageGroups: ['U10'] }));
  const warningsOf = (...rows) => importWarnings(roster.plan([HEADINGS, ...rows]), view.tryouts());
  expect(warningsOf('Mina Okoro,2016,7,10U,', 'José Peña,2015,7,U12,')).toEqual([]);
  expect(warningsOf('Mina Okoro,2016,7,10U,', 'Tess Lindqvist,2016,007,10U,')).toEqual([
    expect.stringContaining('Spring is for U10, which will be empty'),
    expect.stringMatching(/Mina Okoro and Tess Lindqvist share bib (00)?7 in 10U/),
  ]);
});

test('an extra column is kept only if picked, is text in the Draft sheet alone, and can be erased', async () => {
  const { roster, view, leagueId, tryoutId } = await league();
  const file = ['Name,Allergies,=Position', 'Mina Okoro,Peanuts,=1+1'];
  await roster.submit(
    upsert('league', { id: leagueId, extraColumns: withHeadings([], ['=Position']) }),
  );
  await roster.import(file);
  expect(JSON.stringify(view.athletes())).not.toContain('Peanuts');
  expect(draftSheet(view, tryoutId)).toMatch(/Notes,"'=Position",[^]*Okoro,7,2016,U10,,"'=1\+1",/);
  for (const form of ['averages', 'ratings']) {
    expect(await runJob(resultsCsv(view.state, view.setup(tryoutId), form), () => {})).not.toMatch(
      /Position|1\+1/,
    );
  }

  await roster.submit(...view.read(droppingExtras, view.read(leagueExtras)[0]));
  expect(JSON.stringify(view.athletes()) + draftSheet(view, tryoutId)).not.toMatch(/Position|1\+1/);
  await roster.submit(upsert('league', { id: leagueId, extraColumns: ['Allergies'] }));
  await roster.import(file);
  expect(roster.named('Mina').extra1).toBe('Peanuts');
});

test.each([0, 1])(
  'two offline devices each add a column, and every value stays under its heading (%i syncs first)',
  async (first) => {
    const { client, openDevice, view, leagueId } = await league();
    const files = { Position: 'Mina Okoro,Wing', Allergies: 'Mina Okoro,Peanuts' };
    const devices = [client, await openDevice()];
    for (const [at, [heading, row]] of Object.entries(files).entries()) {
      const extraColumns = withHeadings([], [heading]);
      devices[at].submit(leagueId, [upsert('league', { id: leagueId, extraColumns })]);
      const plan = rosterOn(devices[at], leagueId).plan([`Name,${heading}`, row]);
      await runJob(runImport(devices[at], leagueId, plan, 'a.csv'), () => {});
    }
    for (const at of [first, 1 - first, 0]) await devices[at].syncNow();
    const shown = () =>
      Object.fromEntries(
        view
          .read(leagueExtras)
          .map(({ cell, heading }) => [heading, rosterOn(client, leagueId).named('Mina')[cell]]),
      );
    expect(shown()).toEqual({ Position: 'Wing', Allergies: 'Peanuts' });

    // An edit of a column that has since been replaced does not land in the new one.
    await devices[1].syncNow();
    const position = view.read(leagueExtras).find(({ heading }) => heading === 'Position');
    const { id } = rosterOn(client, leagueId).named('Mina');
    client.submit(leagueId, view.read(droppingExtras, position));
    const extraColumns = withHeadings(view.league().extraColumns, ['School']);
    await rosterOn(client, leagueId).submit(upsert('league', { id: leagueId, extraColumns }));
    await pause(4);
    await rosterOn(devices[1], leagueId).edit(id, { [position.cell]: 'Keeper' });
    await client.syncNow();
    expect(shown()).toEqual({ School: undefined, Allergies: 'Peanuts' });
  },
);

test('an undo takes back a new column and its values, unless one was edited, and a redo returns them', async () => {
  const { roster, client, view, leagueId } = await league();
  await roster.submit(upsert('league', { id: leagueId, extraColumns: ['Position', 'Allergies'] }));
  const file = ['Name,Position,Allergies', 'Mina Okoro,Wing,Peanuts', 'Ivy Marsh,Keeper,Milk'];
  await runJob(
    runImport(client, leagueId, roster.plan(file), 'a.csv', ['Position', 'Allergies']),
    () => {},
  );
  await roster.edit(roster.named('Mina').id, { extra1: 'Striker' });
  const { changes, redo } = view.read(
    undoImport,
    client.preferences.get(lastImportPreference(leagueId)),
  );
  await roster.submit(...changes);
  expect(view.read(leagueExtras)).toEqual([{ cell: 'extra1', heading: 'Position' }]);
  expect(roster.named('Mina').extra1).toBe('Striker');
  expect(JSON.stringify(view.state.all('athlete'))).not.toMatch(/Peanuts|Milk/);

  await roster.submit(...redo);
  expect(view.league().extraColumns).toEqual(['Position', 'Allergies', null, null, null]);
  expect([roster.named('Mina').extra2, roster.named('Ivy').extra2]).toEqual(['Peanuts', 'Milk']);
  expect((await roster.import(file)).sent).toBe(0);
});

test('a walk-up who was taken back is not missed', async () => {
  const { roster, client, tryoutId } = await league();
  const id = client.newId();
  await roster.submit(upsert('walkUp', { id, tryoutId, bib: '99' }));
  expect(roster.plan(ivy()).missing).toHaveLength(4);
  await roster.submit({ entity: 'walkUp', op: 'delete', payload: { id, tryoutId } });
  expect(roster.plan(ivy()).missing).toHaveLength(3);
});
