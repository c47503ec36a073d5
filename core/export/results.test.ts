import fc from 'fast-check';
import Papa from 'papaparse';
import { runJob } from '../job';
import { LeagueState } from '../league/state';
import { setupOf } from '../reading/setup';
import { resultsCsv } from './results';

const SEEDED = { seed: 2027, numRuns: 150 };
const AT = new Date(2027, 2, 14, 9, 5, 7).getTime();
const ONE_TO_FIVE = { id: 's', min: 1, max: 5, step: 0.5, earlierRatings: 'clear' };

/** `evaluations` are [athlete, coach, values by skill, note]. Skills' slots run against their order. */
function leagueOf({
  athletes = [{}],
  coaches = ['Ada'],
  event = 'Running',
  skills = [{ name: 'Sprint' }],
  scales = [ONE_TO_FIVE],
  evaluations = [],
}) {
  const state = new LeagueState('league');
  const slotOf = (at) => 100 - at;
  state.put({ kind: 'tryout', id: 't', scales });
  state.put({ kind: 'event', id: 'e', tryoutId: 't', name: event, position: 0 });
  skills.forEach((skill, at) => {
    const place = { tryoutId: 't', eventId: 'e', position: at, slot: slotOf(at) };
    state.put({ kind: 'skill', id: `s${at}`, weight: 1, ...place, ...skill });
  });
  athletes.forEach((athlete, at) => {
    const usual = { firstName: 'Mina', lastName: 'Okoro', bib: `${at}` };
    state.put({ kind: 'athlete', id: `a${at}`, ...usual, ...athlete });
  });
  coaches.forEach((displayName, at) =>
    state.put({ kind: 'member', id: `m${at}`, userId: `c${at}`, displayName, since: at }),
  );
  for (const [athlete, coach, values, text] of evaluations) {
    const marks = values.map((value, at) => [slotOf(at), value, AT, 0]).reverse();
    const note = text === undefined ? undefined : { text, at: AT + 60_000 };
    state.put({ kind: 'evaluation', id: `t/a${athlete}/c${coach}`, marks, note });
  }
  return state;
}

const jobOf = (state, form) => resultsCsv(state, setupOf(state, state.row('t')), form);
const textOf = (plan, form) => runJob(jobOf(leagueOf(plan), form), () => {});
const rowsOf = async (plan, form) =>
  Papa.parse(await textOf(plan, form), { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);
const afterAthlete = (rows) => rows.slice(1).map((row) => row.slice(6));

test('averages open in Excel, by bib, with two decimals and nothing for unrated', async () => {
  const plan = {
    athletes: [{ bib: '10' }, { bib: '007', birthYear: 2016, notes: 'Shy, "quick"' }],
    coaches: ['Ada', 'Bo', 'Cy'],
    skills: [{ name: 'Sprint' }, { name: 'Turn' }, { name: 'Jump', weight: 3 }],
    evaluations: [
      [1, 0, [1, null, 4]],
      [1, 1, [2]],
      [1, 2, [2]],
    ],
  };
  expect(await textOf(plan, 'averages')).toBe(
    '\ufeffFirst name,Last name,Bib,Birth year,Age group,Notes,Running: Sprint,Running: Turn,Running: Jump,Average\r\n' +
      'Mina,Okoro,007,2016,,"Shy, ""quick""",1.67,,4,3.42\r\n' +
      'Mina,Okoro,10,,,,,,,\r\n',
  );
});

test('a rating of 0 is written, in both forms', async () => {
  const plan = { scales: [{ ...ONE_TO_FIVE, min: 0 }], evaluations: [[0, 0, [0]]] };
  expect(afterAthlete(await rowsOf(plan, 'averages'))).toEqual([['0', '0']]);
  expect(afterAthlete(await rowsOf(plan, 'ratings'))[0][2]).toBe('0');
});

test('each rating has its coach, time and note, and a note alone gets a row', async () => {
  const plan = {
    coaches: ['Ada', 'Bo', 'Cy'],
    skills: [{ name: 'Sprint' }, { name: 'Turn' }],
    evaluations: [
      [0, 0, [3.5, 4], 'Quick'],
      [0, 1, [null], 'Left early'],
      [0, 2, [null], ' '],
    ],
  };
  expect(afterAthlete(await rowsOf(plan, 'ratings'))).toEqual([
    ['Running', 'Sprint', '3.5', 'Ada', '2027-03-14 09:05:07', 'Quick'],
    ['Running', 'Turn', '4', 'Ada', '2027-03-14 09:05:07', 'Quick'],
    ['', '', '', 'Bo', '2027-03-14 09:06:07', 'Left early'],
  ]);
});

test('ratings follow a change of scale, and those of a deleted skill are left out', async () => {
  const tenths = { id: 'n', min: 0, max: 10, step: 1, earlierRatings: 'convert' };
  const plan = { scales: [ONE_TO_FIVE, tenths], evaluations: [[0, 0, [3, 4]]] };
  expect(afterAthlete(await rowsOf(plan, 'ratings')).map((row) => row[2])).toEqual(['5']);
});

test('namesakes and former coaches stay apart', async () => {
  const coaches = ['Sam', 'sam', 'Sam (1)', 'Former coach', 'Former coach', 'Ada'];
  const rows = await rowsOf(
    { coaches, evaluations: coaches.map((_, at) => [0, at, [3]]) },
    'ratings',
  );
  expect(afterAthlete(rows).map((row) => row[3])).toEqual([
    'Sam (2)',
    'sam (3)',
    'Sam (1)',
    'Former coach (1)',
    'Former coach (2)',
    'Ada',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1', '\t1', '=1\nmore', '＝1'])(
  '%j is guarded wherever it is written',
  async (text) => {
    const plan = {
      athletes: [{ firstName: text, lastName: text, bib: text, ageGroup: text, notes: text }],
      coaches: [text],
      event: text,
      skills: [{ name: text }],
      evaluations: [[0, 0, [3], text]],
    };
    const safe = `'${text}`;
    expect((await rowsOf(plan, 'averages'))[0][6]).toBe(`${safe}: ${text}`);
    expect((await rowsOf(plan, 'ratings'))[1]).toEqual([
      safe,
      safe,
      safe,
      '',
      safe,
      safe,
      safe,
      safe,
      '3',
      safe,
      '2027-03-14 09:05:07',
      safe,
    ]);
  },
);

test('a pull during the job does not change the file', async () => {
  const plan = { athletes: [{}, {}], evaluations: [[1, 0, [3]]] };
  const state = leagueOf(plan);
  const job = jobOf(state, 'averages');
  expect(job.next().value).toEqual({ done: 1, total: 2 });
  state.put({ kind: 'evaluation', id: 't/a1/c0', marks: [] });
  state.put({ kind: 'deleted', id: 'a1' });
  expect(await runJob(job, () => {})).toBe(await textOf(plan, 'averages'));
});

test('any text comes back as it was typed, and no cell can be a formula', async () => {
  const awkward = fc.constantFrom(...'=+-@",;\'\r\n\t aé😀');
  const text = fc.string({ unit: awkward, minLength: 1 }).filter((typed) => typed.trim() !== '');
  await fc.assert(
    fc.asyncProperty(text, text, text, async (name, skill, note) => {
      const plan = {
        athletes: [{ lastName: name }],
        skills: [{ name: skill }],
        evaluations: [[0, 0, [3], note]],
      };
      const [headings, ...rows] = await rowsOf(plan, 'ratings');
      expect(rows.map((row) => row.length)).toEqual([headings.length]);
      for (const cell of rows[0]) expect(cell.trimStart()).not.toMatch(/^[=+@-]/);
      const unguarded = (cell) => cell.replace(/^'+|'+(?=[=+@-])/g, '');
      expect([1, 7, 11].map((at) => unguarded(rows[0][at]))).toEqual(
        [name, skill, note].map(unguarded),
      );
    }),
    SEEDED,
  );
});

test('the averages file is what a spreadsheet would work out from the ratings file', async () => {
  const value = fc.option(
    fc.integer({ min: 2, max: 10 }).map((halves) => halves / 2),
    { freq: 2 },
  );
  const three = (each) => fc.tuple(each, each, each);
  const mean = (values) => values.reduce((sum, each) => sum + each, 0) / values.length;
  const expectCell = (cell, exact) => {
    expect(cell).toMatch(Number.isNaN(exact) ? /^$/ : /^\d(\.\d\d?)?$/);
    if (cell) expect(Math.abs(cell - exact)).toBeLessThan(0.00501);
  };
  await fc.assert(
    fc.asyncProperty(three(three(three(value))), three(fc.nat(4)), async (values, weights) => {
      const plan = {
        athletes: [{}, {}, {}],
        coaches: ['Ada', 'Bo', 'Cy'],
        skills: weights.map((weight, at) => ({ name: `S${at}`, weight })),
        evaluations: values.flatMap((byCoach, athlete) =>
          byCoach.map((own, at) => [athlete, at, own]),
        ),
      };
      const ratings = (await rowsOf(plan, 'ratings')).slice(1);
      expect(ratings).toHaveLength(values.flat(2).filter((each) => each !== null).length);
      const averages = (await rowsOf(plan, 'averages')).slice(1);
      expect(averages).toHaveLength(3);
      for (const [, , bib, , , , ...cells] of averages) {
        let [total, weightSum] = [0, 0];
        weights.forEach((weight, at) => {
          const own = ratings.filter((row) => row[2] === bib && row[7] === `S${at}`);
          const exact = mean(own.map((row) => Number(row[8])));
          expectCell(cells[at], exact);
          if (own.length > 0) [total, weightSum] = [total + weight * exact, weightSum + weight];
        });
        expectCell(cells[3], total / weightSum);
      }
    }),
    SEEDED,
  );
});
