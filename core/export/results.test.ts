import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import plainTryout from '@/tests/fixtures/exports/tryout.json';
import { ONE_TO_FIVE, ratedTryout } from '@/tests/support/ratedTryout';
import { runJob } from '../utils/job';
import { LeagueState } from '../league/state';
import { resultsCsv } from './results';

const SEEDED = { seed: 2027, numRuns: 150 };

const write = ({ state, setup }, kind, coachId?) =>
  runJob(resultsCsv(state, setup, kind, coachId), () => {});
const textOf = (plan, kind) => write(ratedTryout(plan), kind);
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
  const { state, setup } = ratedTryout(plan);
  const job = resultsCsv(state, setup, 'averages');
  expect(job.next().value).toEqual({ done: 1, total: 2 });
  state.put({ kind: 'evaluation', id: 't/a1/c0', ratings: [] });
  state.put({ kind: 'tombstone', id: 'a1' });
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

test.each(['averages', 'ratings'])(
  'a plain tryout’s %s are, byte for byte, those of version 1.0',
  async (kind) => {
    const written = readFileSync(`${__dirname}/../../tests/fixtures/exports/${kind}.csv`, 'utf8');
    expect(await textOf(plainTryout, kind)).toBe(written);
  },
);

describe('with every kind of skill', () => {
  const hands = [
    { value: 7, label: 'Left' },
    { value: 2, label: 'Right' },
  ];
  const plan = {
    athletes: [
      { ageGroup: 'U10' },
      { ageGroup: 'U10', firstName: 'Tess' },
      { ageGroup: 'U8', firstName: 'José' },
      { ageGroup: 'U8', firstName: 'Arlo', attendance: 'absent' },
    ],
    coaches: ['Ada', 'Bo'],
    events: [
      {
        name: 'Bat',
        skills: [{ name: 'Contact' }, { name: 'Catches', scale: { min: 0, max: 10 } }],
      },
      {
        name: 'Run',
        skills: [
          {
            name: 'Sprint',
            weight: 2,
            kind: 'measure',
            measure: { unit: 's', attempts: 2, worst: 6, best: 4 },
          },
        ],
      },
      {
        name: 'More',
        optional: true,
        skills: [
          { name: 'Reach', kind: 'measure' },
          { name: 'Hand', kind: 'choice', choices: hands },
        ],
      },
    ],
    evaluations: [
      [0, 0, [4, 4, [5.1, 4.5], -2.5, 2], 'Fast; good arm'],
      [0, 1, [null, 6, null, null, 7], 'Keen'],
      [1, 0, [5]],
      [2, 1, [1, 0, 6]],
    ],
  };

  test('averages are in each skill’s own units', async () => {
    expect(afterAthlete(await rowsOf(plan, 'averages'))[0].join()).toBe(
      '4,5,4.5,-2.5,Left / Right,3.75',
    );
  });

  test('a rating is a coach’s result or word, beside their attempts', async () => {
    const rows = (await rowsOf(plan, 'ratings')).map((row) => [row[7], row[8], row[12]].join());
    expect(rows.slice(0, 6)).toEqual([
      'Skill,Rating,Attempts',
      'Contact,4,',
      'Catches,4,',
      'Sprint,4.5,5.1 / 4.5',
      'Reach,-2.5,',
      'Hand,Right,',
    ]);
  });

  test('the draft sheet goes by age group and rank', async () => {
    expect((await textOf(plan, 'draft')).split('\r\n')).toEqual([
      '\ufeffRank,First name,Last name,Bib,Birth year,Age group,Notes,Average,Evened average,Bat,Run,Run: Sprint,More: Reach,More: Hand,Coaches,Missing,Coach notes',
      '1,José,Okoro,2,,U8,,1,,1,1,6,,,1,,',
      ',Arlo,Okoro,3,,U8,,,,,,,,,0,Absent,',
      '1,Mina,Okoro,0,,U10,,3.75,,3.5,4,4.5,-2.5,Left / Right,2,,"Ada: Fast; good arm · Bo: Keen"',
      ',Tess,Okoro,1,,U10,,5,,5,,,,,1,"Catches (Bat), Run",',
      '',
    ]);
  });

  test.each(['averages', 'ratings', 'draft'])(
    'a device whose rows came in another order writes the same %s',
    async (kind) => {
      const { state, setup } = ratedTryout(plan);
      const other = new LeagueState(state.leagueId);
      for (const row of state.written().reverse()) other.put(row);
      expect(await write({ state: other, setup }, kind)).toBe(await textOf(plan, kind));
    },
  );

  test('ratings that are left out are in no export, and the times, choices and note stay', async () => {
    const without = { ...plan, tryout: { leftOut: [{ coachId: 'c0', athleteId: 'a0' }] } };
    expect(afterAthlete(await rowsOf(without, 'averages'))[0].join()).toBe(
      ',6,4.5,-2.5,Left / Right,3.8',
    );
    const ofAda = (await rowsOf(without, 'ratings')).filter((row) => row[9] === 'Ada');
    expect(ofAda.map((row) => [row[0], row[8], row[11]].join())).toEqual([
      ...['4.5', '-2.5', 'Right'].map((value) => `Mina,${value},Fast; good arm`),
      'Tess,5,',
    ]);
    expect((await rowsOf(without, 'draft'))[4][7]).toBe('3.8');
  });
});

test('a points sheet gains Total after Average', async () => {
  const skills = [
    { name: 'Jump', weight: 2, scale: { min: 0, max: 10 } },
    { name: 'Chant', scale: { min: 0, max: 5 } },
  ];
  const plan = { skills, tryout: { total: true }, evaluations: [[0, 0, [10, 0]]] };
  expect((await rowsOf(plan, 'averages')).map((row) => row.slice(-2).join())).toEqual([
    'Average,Total',
    '3.67,20',
  ]);
  expect((await rowsOf(plan, 'draft')).map((row) => row.slice(7, 11).join())).toEqual([
    'Average,Total,Evened average,Running',
    '3.67,20,,20',
  ]);
});

test('an evened points sheet shows the total that it ranks by', async () => {
  const plan = {
    skills: [{ weight: 2 }],
    tryout: { total: true, rankBy: 'evened' },
    evaluations: [[0, 0, [4]]],
  };
  expect(
    (await rowsOf(plan, 'draft')).map((row) => [...row.slice(7, 11), row.at(-1)].join()),
  ).toEqual(['Average,Total,Evened average,Evened total,Ranked by', '4,8,4,8,evened total']);
});

test.each(['averages', 'ratings', 'draft'])('%s call an unnamed walk-up Walk-up', async (form) => {
  const plan = { athletes: [{ firstName: '', lastName: '' }], evaluations: [[0, 0, [4]]] };
  const [headings, row] = await rowsOf(plan, form);
  expect(row[headings.indexOf('First name')]).toBe('Walk-up');
});
