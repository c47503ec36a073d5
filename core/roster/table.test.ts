import { tableOf } from '@/tests/rosterText';
import { Refusal } from '../protocol/errors';
import { LIMITS } from '../fields/limits';
import { readTable } from './table';

const HEADER = 'First name,Last name,Bib';
const linesOf = (rows) => rows.map(({ line }) => line);
const many = (count) => Array.from({ length: count }, (_, i) => `Mina,Okoro,${i}`);

describe('refusals', () => {
  test.each([
    ['an .xlsx workbook', Buffer.from('504b030414000600', 'hex'), /workbook.*CSV UTF-8/],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /workbook.*CSV UTF-8/],
    ['UTF-16', Buffer.from(`\ufeff${HEADER}`, 'utf16le'), /UTF-16.*CSV UTF-8/],
    ['UTF-16 without a mark', Buffer.from(HEADER, 'utf16le'), /UTF-16.*CSV UTF-8/],
    ['Latin-1', Buffer.from(`${HEADER}\nJosé,Peña,1`, 'latin1'), /not UTF-8.*CSV UTF-8/],
    ['a web page', Buffer.from('<table><tr><td>Name'), /web page.*CSV UTF-8/],
    ['JSON', Buffer.from('[\n{"name": "Mina"}]'), /not CSV/],
    ['only blank rows', Buffer.from('\ufeff\n,,\n'), /empty/],
    ['only a header', Buffer.from(HEADER), /no athletes/],
    ['no header', Buffer.from('Mina,Okoro,7\nTess,Lind,8'), /no header row/],
    ['a broken header', Buffer.from('First,Last,"Bib\nMina,Okoro,7'), /quotation mark.*row 1/],
    ['a second table', Buffer.from('First,Last\nA,B\nLast,First\nC,D'), /Row 3.*another table/],
    ['too many bytes', Buffer.alloc(LIMITS.rosterBytes + 1, 'a'), /2 MB.*split/],
    ['too many columns', Buffer.from(`Name${',x'.repeat(500)}\nA B${',x'.repeat(500)}`), /500 col/],
  ])('%s', (_, bytes, message) => {
    expect(() => readTable(bytes)).toThrow(Refusal);
    expect(() => readTable(bytes)).toThrow(message);
  });

  test('the row limit counts athletes, not titles or blank rows', () => {
    expect(tableOf('Spring', HEADER, '', ...many(5000), ',,').rows).toHaveLength(5000);
    expect(() => tableOf(HEADER, ...many(5001))).toThrow('more than 5,000 rows');
    expect(() => tableOf(HEADER, ...many(20000))).toThrow('more than 5,000 rows');
  });
});

describe('layouts', () => {
  test.each([
    ['a title with the other separator', 'Spring; U10; girls\nFirst,Last\nMina,Okoro'],
    ['labelled lines', 'Name:,Spring\nDivision:,U10\nFirst,Last\nMina,Okoro'],
    ['a padded sep line', 'sep=;;\nFirst;Last\nMina;Okoro'],
    ['spaces around quotes', '"First", "Last"\n "Mina" , "Okoro" '],
    ['a separator after each row', 'First,Last\nMina,Okoro,'],
    ['a separator after each line', 'First;Last;\nMina;Okoro;'],
    ['tabs', 'Spring, U10\nFirst\tLast\nMina\t"Okoro"'],
    ['bars', 'First | Last\nMina | Okoro'],
    ['a repeated header', 'First,Last\nMina,Okoro\n\ufeffFIRST,LAST'],
  ])('%s', (_, text) => {
    expect(tableOf(text)).toMatchObject({
      headers: ['First', 'Last'],
      rows: [{ cells: ['Mina', 'Okoro'] }],
      unreadable: [],
    });
  });

  test('a lone column keeps no semicolon', () => {
    expect(tableOf('Name;', 'Mina Okoro;').rows[0].cells).toEqual(['Mina Okoro']);
  });

  test('answers that repeat their headings are not a header', () => {
    const table = tableOf('Player,Role,Pitcher,Catcher', 'Mina Okoro,Player,Pitcher,Catcher');
    expect(linesOf(table.rows)).toEqual([2]);
  });

  test('lines are those of the file, and rows those of a spreadsheet, past blank lines and quoted line breaks', () => {
    const table = tableOf('\r\nFirst,Last,Notes\rA,B,"one\r\ntwo, ""three"", four"\n\nC,D,');
    expect(table.rows).toEqual([
      { line: 3, row: 3, cells: ['A', 'B', 'one\ntwo, "three", four'] },
      { line: 6, row: 5, cells: ['C', 'D'] },
    ]);
  });

  test.each([
    ['Etunimi,Sukunimi,Rooli', 'Mina,Okoro,Player'],
    ['Called,Role', 'Mina Okoro,Athlete'],
    ['Name,Role,Paid,Position,Session', 'Mina Okoro,Player,No,First,Group 1'],
    ['Player,No,Role,Paid', 'Mina Okoro,7,Player,No'],
    ['Player,Role,Level', 'Mina Okoro,Child,Division 1'],
  ])('under %s, answers that read like headings make no header', (header, row) => {
    expect(linesOf(tableOf(header, row, row).rows)).toEqual([2, 3]);
    expect(linesOf(tableOf('Spring', header, row, row).rows)).toEqual([3, 4]);
  });

  test.each([
    'Plays P,C,1B,SS\nThrows L,bats R,fast,tall',
    'Fast\nP,C,1B,SS',
    'P,C,\nL,R,',
    '1,2,3\n\n4,5\n6,7',
  ])('a note of several lines keeps its commas, in any column: %j', (note) => {
    const last = tableOf(`${HEADER},Notes`, `Mina,Okoro,7,"${note}"`, 'Tess,Lind,8,');
    const inner = tableOf('First,Last,Notes,Bib', `Mina,Okoro,"${note}",7`, 'Tess,Lind,,8');
    expect([last.rows[0].cells[3], inner.rows[0].cells[2]]).toEqual([note, note]);
    expect([...last.unreadable, ...inner.unreadable]).toEqual([]);
  });

  test('a column without a heading gets a name', () => {
    expect(tableOf('First,,Last,', 'A,x,B,y').headers).toEqual([
      'First',
      'Column 2',
      'Last',
      'Column 4',
    ]);
  });
});

describe('rows that are listed', () => {
  test.each([
    ['an unclosed quote', '"Arlo,Finch,9', [3], /quotation mark/],
    ['a quote inside quotes', '"Arlo "AJ"",Finch,9', [3], /quotation mark/],
    ['ditto marks', 'Arlo,",9\nIvy,",10', [3, 4], /lines 3 to 4/],
    ['ditto marks at the end', 'Arlo, Finch, "\nIvy, Marsh, "', [3, 4], /lines 3 to 4/],
    ['an unquoted comma', 'Arlo,Finch, Jr.,9', [3], /4 cells.*extra comma/],
    ['an unquoted comma before an empty cell', 'Arlo,Finch, Jr.,', [3], /extra comma/],
    ['a cell left out', 'Arlo,9', [3], /2 cells.*Add a comma/],
  ])('%s', (_, row, lines, reason) => {
    const table = tableOf(HEADER, 'Mina,Okoro,7', row, '"Tess",Lind,8');
    expect(table.rows.map(({ cells }) => cells[0])).toEqual(['Mina', 'Tess']);
    expect(linesOf(table.unreadable)).toEqual(lines);
    expect(table.unreadable[0].reason).toMatch(reason);
  });

  test('rows that two stray quotes put inside a note', () => {
    const table = tableOf(
      `${HEADER},Notes`,
      'Mina,Okoro,7,"Shy',
      'Arlo,Finch,9,',
      'Tess,Lind,8,5 ft 2"',
    );
    expect([linesOf(table.rows), linesOf(table.unreadable)]).toEqual([[2], [3, 4]]);
  });

  test('a row that lacks only its last cells is read', () => {
    expect(linesOf(tableOf(HEADER, 'Mina,Okoro,7', 'Arlo,Finch').rows)).toEqual([2, 3]);
  });

  test('athletes sorted above the header', () => {
    const table = tableOf('Arlo,Finch,9', HEADER, 'Mina,Okoro,7');
    expect(table.unreadable).toMatchObject([{ line: 1, reason: expect.stringMatching(/above/) }]);
  });

  test('a first row that may be an athlete', () => {
    expect(linesOf(tableOf('Mina,Okoro', 'Tess,Lind').unreadable)).toEqual([1]);
    expect(linesOf(tableOf('Mina,Okoro,Player', 'Tess,Lind,Player').unreadable)).toEqual([1]);
  });
});
