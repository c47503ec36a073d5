import fc from 'fast-check';
import Papa from 'papaparse';
import { csvCells, keepingApostrophes, withoutGuards } from './csv';

test.each([
  ['Fast; good arm', '"Fast; good arm"'],
  ['Fast\tgood arm', '"Fast\tgood arm"'],
  ['good arm;=1+1;x', `"good arm;'=1+1;x"`],
  ['Notes:\n- quick', `"Notes:\n'- quick"`],
  ['left-handed, +1', '"left-handed, +1"'],
  [-2.5, '-2.5'],
])('%j is written as %s', (cell, written) => expect(csvCells([cell])).toBe(written));

const cells = fc.array(fc.string({ unit: fc.constantFrom(...'=+-@",;\'\r\n\t a') }), {
  minLength: 2,
});
const parse = (line, delimiter) => Papa.parse(line, { delimiter, newline: '\n' }).data.flat();

test('no part of a cell starts a formula, whichever separator a spreadsheet splits at', () => {
  fc.assert(
    fc.property(cells, (typed) => {
      const line = csvCells(typed);
      const ignoringQuotes = line
        .split(/[;\t\r\n]/)
        .slice(1)
        .map((part) => part.replace(/"/g, ''));
      for (const part of [...[...',;\t'].flatMap((at) => parse(line, at)), ...ignoringQuotes]) {
        expect(part).not.toMatch(/^\s*[=+@-]/);
      }
    }),
    { seed: 18, numRuns: 500 },
  );
});

test('the apostrophes can be taken off again', () => {
  fc.assert(
    fc.property(cells, (typed) => {
      const trimmed = typed.map((cell) => cell.trim());
      const line = csvCells(trimmed.map(keepingApostrophes));
      expect(parse(line, ',').map(withoutGuards)).toEqual(trimmed);
    }),
    { seed: 18, numRuns: 500 },
  );
});
