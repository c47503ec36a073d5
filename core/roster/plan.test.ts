import fc from 'fast-check';
import Papa from 'papaparse';
import { planOf, tableOf } from '@/tests/rosterText';
import { suggestMapping } from './mapping';
import { readRoster } from './readRoster';

const SEEDED = { seed: 2016, numRuns: 200 };

test('50 valid rows, 2 without a last name and 1 duplicate bib', () => {
  const valid = Array.from({ length: 50 }, (_, i) => `Player${i},Sample${i},${i}`);
  const plan = planOf(tableOf('First,Last,Bib', ...valid, 'A,,60', 'B,,61', 'C,D,7'));
  expect(plan.athletes).toHaveLength(50);
  expect(plan.leftOut).toMatchObject([
    { line: 52, name: 'A', kind: 'invalid', reason: 'Last name is required.' },
    { line: 53, name: 'B', kind: 'invalid', reason: 'Last name is required.' },
    {
      line: 54,
      name: 'C D',
      kind: 'bib',
      reason: 'Bib 7 already belongs to Player7 Sample7 in row 9.',
    },
  ]);
});

test.each([
  ['00', '00'],
  ['12A', '12A'],
  ['#7', '7'],
  ['7.0', '7'],
  ['７', '7'],
  ['1 021', '1021'],
  ['1.2E+01', '12'],
  ['="007"', '007'],
  ["'007", '007'],
  ['N/A', null],
  ['-', null],
  ['NULL', null],
  ['#DIV/0!', null],
])('bib %s is %s', (cell, bib) => {
  expect(planOf(tableOf('Name,Bib', `Mina Okoro,${cell}`)).athletes[0].bib).toBe(bib);
});

test.each(['Pinnie Color,Pinnie Number', 'Colour,Number', 'Pinnie,#'])(
  '%s make one bib',
  (headings) => {
    const rows = ['Red,12', 'Light Blue,#12', 'Red,Red 13', 'Red,', ',12'];
    const table = tableOf(
      `First,Last,${headings}`,
      ...rows.map((row, at) => `P${at},Sample,${row}`),
    );
    expect(planOf(table).athletes.map(({ bib }) => bib)).toEqual([
      'Red 12',
      'Light Blue 12',
      'Red 13',
      null,
      '12',
    ]);
  },
);

test('a league age loses a spreadsheet’s decimal point', () => {
  expect(planOf(tableOf('Name,League age', 'Mina Okoro,10.0')).athletes[0].ageGroup).toBe('10');
});

test('names that look like placeholders are kept', () => {
  expect(planOf(tableOf('First,Last', 'Nan,Null')).athletes).toMatchObject([
    { firstName: 'Nan', lastName: 'Null' },
  ]);
});

test('totals and section headings are listed, not imported', () => {
  const plan = planOf(tableOf('Name', 'U10 Girls', 'Mina Okoro', 'Total: 1 player', '1 players'));
  expect(plan.athletes).toHaveLength(1);
  expect(plan.leftOut.map(({ line }) => line)).toEqual([2, 4, 5]);
});

test('a birth year out of range is named', () => {
  const { leftOut } = planOf(tableOf('Name,DOB', 'Ada Okoro,4/23/85'));
  expect(leftOut[0].reason).toMatch(/between 1990 and this year.*“4\/23\/85”/);
});

test('nothing from an unmapped column reaches the result', () => {
  const rows = ['A,B,peanuts', 'A,B,peanuts', 'C,,peanuts', 'D,E,peanuts,peanuts', 'F,G,"peanuts'];
  const plan = planOf(tableOf('First,Last,Allergies', ...rows));
  expect(plan.leftOut).toHaveLength(4);
  expect(JSON.stringify(plan)).not.toContain('peanuts');
});

test('a changed mapping is followed, and one without names is refused', () => {
  const table = tableOf('Etunimi,Sukunimi', 'Mina,Okoro');
  expect(() => planOf(table)).toThrow('Choose the columns');
  const { valid } = readRoster(table, { ...suggestMapping(table), firstName: 0, lastName: 1 });
  expect(valid).toMatchObject([{ athlete: { firstName: 'Mina', lastName: 'Okoro' } }]);
});

test('a row that cannot be read is listed by name', () => {
  const rows = ['"Arlo,Finch,9', 'Ivy,Marsh,Jr.,10', 'Bo,Lind,"', 'Cy,Lind,"'];
  const namesIn = (...lines) =>
    planOf(tableOf('First,Last,Bib', 'A,B,1', 'C,D,2', ...lines)).leftOut.map(({ name }) => name);
  expect(namesIn(...rows.slice(0, 2))).toEqual(['Arlo Finch', 'Ivy Marsh']);
  expect(namesIn(...rows.slice(2))).toEqual(['Bo Lind', 'Cy Lind']);
});

describe('properties', () => {
  const cell = fc.constantFrom(
    ...['', ' ', 'Mina', 'Okoro', 'mina', '7', '8', '2016', '4/23/15', '1985'],
    ...['"', '""', '"AJ" Arlo', '"open', 'shut"', '"a,b"', 'a,b', 'a;b', '5\'2"'],
  );
  const messyFile = fc
    .tuple(
      fc.constantFrom(',', ';'),
      fc.array(fc.array(cell, { minLength: 2, maxLength: 4 }), { minLength: 1, maxLength: 20 }),
      fc.constantFrom('\n', '\r\n', '\r'),
    )
    .map(([separator, rows, lineEnd]) => ({
      count: rows.length,
      text: [
        ['First', 'Last', 'Bib', 'DOB', 'Notes'],
        ...rows.map((row, i) => [`row${i}x`, ...row]),
      ]
        .map((row) => [...row, '', '', ''].slice(0, 5).join(separator))
        .join(lineEnd),
    }));

  test('every row is imported or listed, once', () => {
    fc.assert(
      fc.property(messyFile, ({ count, text }) => {
        const { athletes, leftOut } = planOf(tableOf(text));
        const lines = [
          ...athletes.map(({ firstName }) => Number(/^row(\d+)x$/.exec(firstName)[1]) + 2),
          ...leftOut.map(({ line }) => line),
        ];
        expect(lines.sort((a, b) => a - b)).toEqual(Array.from({ length: count }, (_, i) => i + 2));
      }),
      SEEDED,
    );
  });

  test('an import that was cut off adds only the rest when it is run again', () => {
    const row = fc.tuple(
      fc.constantFrom('Mina Okoro', 'MINA OKORO', 'Tess Lind'),
      fc.constantFrom('', '7', '8', '9'),
      fc.constantFrom('', '2015', '2016'),
    );
    fc.assert(
      fc.property(fc.array(row, { minLength: 1 }), fc.nat(5), (rows, done) => {
        const table = tableOf('Name,Bib,Birth year', ...rows);
        const { athletes } = planOf(table);
        expect(
          planOf(
            table,
            athletes.slice(0, done).map((one, id) => ({ ...one, id })),
          ).athletes,
        ).toEqual(athletes.slice(done));
      }),
      SEEDED,
    );
  });

  test('well-formed notes come back as written', () => {
    const note = fc.array(fc.constantFrom('a', ', b', '; c', '"', '\n'), { maxLength: 12 });
    fc.assert(
      fc.property(
        fc.array(note, { minLength: 1 }),
        fc.constantFrom(',', ';'),
        (parts, delimiter) => {
          const notes = parts.map((each) => `${each.join('')}z`.trim());
          const data = notes.map((text, i) => ['Mina', 'Okoro', i, text]);
          const text = Papa.unparse(
            { fields: ['First', 'Last', 'Bib', 'Notes'], data },
            { delimiter },
          );
          expect(planOf(tableOf(text)).athletes.map((athlete) => athlete.notes)).toEqual(notes);
        },
      ),
      SEEDED,
    );
  });
});
