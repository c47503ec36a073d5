import { csvCells, csvFile, keepingApostrophes, LINE_END, type Cell } from '../export/csv';
import type { RubricBand, StepLabel } from '../skills/skill';
import { ALL_COLUMNS, headingOf, TRYOUT_SCALE, type Column } from './columns';
import type { Form, FormEvent } from './form';
import { inOrder } from './scaleKey';

type Value = Cell | boolean | readonly StepLabel[];
type Row = Partial<Record<Column, Value>> & { rubric?: readonly RubricBand[] };

function cellOf(value: Value): Cell {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value !== 'object')
    return typeof value === 'string' ? keepingApostrophes(value) : value;
  return cellOf(value.map((word) => `${word.value} = ${word.label}`).join('\n'));
}

function eventRows({ name: event, optional, skills }: FormEvent): Row[] {
  if (skills.length === 0) return [{ event, optional }];
  return skills.map(({ name, kind = 'rating', scale, measure, ...rest }) => ({
    ...rest,
    ...(kind === 'measure' ? measure : scale),
    event,
    optional,
    skill: name,
    kind,
  }));
}

/** A spreadsheet would turn "9-10" into a date. */
function bandHeading({ from, to }: RubricBand): string {
  return from === to ? String(from) : `${from} to ${to}`;
}

/** A row for the tryout's scale, then one per skill, with only the columns that the form uses. */
export function formCsv({ events, scale, ...words }: Form): string {
  const scaleRow: Row = { ...words, ...scale, event: '', skill: '', kind: TRYOUT_SCALE };
  const rows = [scaleRow, ...events.flatMap(eventRows)];
  const columns = ALL_COLUMNS.filter((column) => rows.some((row) => row[column] !== undefined));
  const bands = [...new Set(inOrder(rows.flatMap(({ rubric = [] }) => rubric)).map(bandHeading))];
  const lines = rows.map((row) => {
    const texts = bands.map(
      (steps) => row.rubric?.find((band) => bandHeading(band) === steps)?.text,
    );
    return csvCells([...columns.map((column) => row[column]), ...texts].map(cellOf)) + LINE_END;
  });
  return csvFile([...columns.map(headingOf), ...bands], lines);
}
