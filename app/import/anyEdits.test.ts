import fc from 'fast-check';
import { merging } from '@/core/roster/merging';
import { upsert } from '@/scripts/lib/leaguePlan';
import { rosterOn } from '@/tests/support/importing';
import { sampleOwner } from '@/tests/support/sampleOwner';

// Twins, namesakes and a brother are among them.
const NAMES = [
  'Ava Lund 2016',
  'Eva Lund 2016',
  'Omar Lund 2014',
  'Omar Reyes 2015',
  'Omar Reyes 2011',
  'Katharine Boone 2016',
  'Zoe Brandt 2016',
];
const CELLS = ['firstName', 'lastName', 'birthYear', 'bib', 'ageGroup', 'notes', 'extra1'];

const rowOf = (name, at) => {
  const [firstName, lastName, year] = name.split(' ');
  const details = { bib: `${100 + at}`, ageGroup: 'U10', notes: `Note ${at}`, extra1: 'Wing' };
  return { at, firstName, lastName, birthYear: Number(year), ...details };
};

const fileOf = (rows, hasIds) => [
  'Player ID,First,Last,Birth year,Bib,Division,Notes,Position',
  ...rows.map((row) => [hasIds ? 5000 + row.at : '', ...CELLS.map((cell) => row[cell])].join()),
];

const BY_FILE = {
  firstName: (row) => `${row.firstName} Jo`,
  lastName: (row) => `${row.lastName}-Okafor`,
  birthYear: (row) => row.birthYear + 1,
  bib: (row) => `${200 + row.at}`,
  ageGroup: () => 'U11',
  notes: () => 'From the file',
  extra1: () => 'Keeper',
};
const BY_HAND = {
  firstName: 'Bobbie',
  lastName: 'Quill',
  birthYear: 2009,
  bib: null,
  ageGroup: 'U9',
  notes: 'EpiPen in bag',
  extra1: null,
};

const story = fc.record({
  byHand: fc.subarray(CELLS),
  // A row with no id, and a new name and year at once, is anybody's.
  byFile: fc
    .tuple(fc.subarray(CELLS.slice(0, 3), { maxLength: 1 }), fc.subarray(CELLS.slice(3)))
    .map((both) => both.flat()),
  fate: fc.constantFrom(
    'stays',
    'stays',
    'stays',
    'dropped',
    'late',
    'deleted',
    'offRoster',
    'merged',
  ),
});

test('importing, editing by hand and importing again, on either device, doubles and loses nothing', async () => {
  const stories = fc.array(story, { minLength: NAMES.length, maxLength: NAMES.length });
  const turns = fc.array(fc.nat(1), { minLength: 4, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      stories,
      fc.boolean(),
      fc.boolean(),
      turns,
      async (told, hasIds, isReversed, devices) => {
        const { client, openDevice, leagueId, athleteIds } = await sampleOwner();
        client.submit(leagueId, [upsert('league', { id: leagueId, extraColumns: ['Position'] })]);
        const clients = [client, await openDevice()];
        const [first, hand, second, third] = devices.map((at) => rosterOn(clients[at], leagueId));
        await client.syncNow();
        const rows = NAMES.map(rowOf);
        await first.import(
          fileOf(
            rows.filter(({ at }) => told[at].fate !== 'late'),
            hasIds,
          ),
        );

        await clients[devices[1]].syncNow();
        const ids = rows.map(({ bib }) => hand.view.athletes().find((one) => one.bib === bib)?.id);
        const expected = [];
        const later = [];
        for (const row of rows) {
          const [{ byHand, byFile, fate }, id] = [told[row.at], ids[row.at]];
          const edits = Object.fromEntries(byHand.map((cell) => [cell, BY_HAND[cell]]));
          const changed = {
            ...row,
            ...Object.fromEntries(byFile.map((cell) => [cell, BY_FILE[cell](row)])),
          };
          if (fate !== 'dropped') later.push(changed);
          if (fate === 'late') {
            expected.push(changed);
            continue;
          }
          await hand.edit(id, edits);
          let keptId = id;
          if (fate === 'deleted') await hand.remove(id);
          else if (fate === 'offRoster') await hand.edit(id, { offRoster: true });
          else {
            if (fate === 'merged') {
              keptId = client.newId();
              const { firstName, lastName } = { ...row, ...edits };
              await hand.edit(keptId, { leagueId, firstName, lastName });
              await hand.submit(merging(id, keptId));
            }
            expected.push({ ...(fate === 'dropped' ? row : changed), ...edits, id: keptId });
          }
        }

        // The owner answers each question truthfully, from what it offers.
        if (isReversed) later.reverse();
        const file = fileOf(later, hasIds);
        await clients[devices[2]].syncNow();
        const questions = second.plan(file).leftOut.filter(({ maybe }) => maybe);
        if (hasIds) expect(questions).toEqual([]);
        const answers = questions.map(({ line }) => {
          const id = ids[later[line - 2].at];
          return [line, id ? `same ${id}` : 'differentChild'];
        });
        await second.import(file, Object.fromEntries(answers));

        expect((await third.import(file)).sent).toBe(0);
        const lineOf = (one) =>
          [ids.includes(one.id) ? one.id : undefined, ...CELLS.map((cell) => one[cell])].join();
        const roster = third.view.athletes().filter(({ id }) => !athleteIds.includes(id));
        expect(roster.map(lineOf).sort()).toEqual(expected.map(lineOf).sort());
      },
    ),
    { seed: 2016, numRuns: 60 },
  );
}, 60_000);
