import { parseDecimal } from '../editing/decimal';
import { csvCells, csvFile, keepingApostrophes, LINE_END, type Cell } from '../export/csv';
import type { Scale } from '../skills/scale';
import type { Measure, MeasureBand, RubricBand, SkillKind, StepLabel } from '../skills/skill';
import type { Form, FormEvent, FormSkill } from './form';
import { DEFAULT_EVENT } from './gather';
import { listIn } from './label';
import { wordsOf, type Row } from './lines';
import type { ReadLine, Reading } from './reading';
import { inOrder, stepsIn } from './scaleKey';

// The file that Share form writes, and that is read back with no guessing.

/** Stands under "Scored as" in the row that holds the tryout's own scale. */
const TRYOUT_SCALE = 'tryout scale';

type Nested = 'events' | 'name' | 'kind' | 'scale' | 'measure' | 'rubric';
type Fields = Partial<Omit<Form & FormSkill, Nested> & Scale & Measure> & {
  event?: string;
  skill?: string;
  optional?: boolean;
  kind?: SkillKind | typeof TRYOUT_SCALE;
};
type Field = keyof Fields;
type Written = Fields & Pick<FormSkill, 'rubric'>;

/** How a value stands in a cell. `read` gives `undefined` for a text that it cannot be. */
interface Format<Value> {
  write(value: Value): Cell;
  read(text: string): Value | undefined;
}

const TEXT: Format<string> = { write: keepingApostrophes, read: (text) => text };
const FLAG: Format<boolean> = {
  write: (value) => (value ? 'yes' : 'no'),
  read: (text) =>
    /^(y|yes|true)$/i.test(text) ? true : /^(n|no|false)$/i.test(text) ? false : undefined,
};
const NUMBER: Format<number> = {
  write: (value) => value,
  read(text) {
    const value = parseDecimal(text.replace(/^-/, '')) * (text.startsWith('-') ? -1 : 1);
    return Number.isNaN(value) ? undefined : value;
  },
};
const plainList = (text: string): StepLabel[] =>
  (listIn(text) ?? [text]).map((label, at) => ({ value: at + 1, label }));
/** A line for each, as "2 = Right", or a plain list. */
const WORDS: Format<StepLabel[]> = {
  write: (words) =>
    keepingApostrophes(words.map(({ value, label }) => `${value} = ${label}`).join('\n')),
  read: (text) =>
    text.split(/\n(?=[\d.]+ = )/).flatMap((line) => {
      const [, value, label] = /^([\d.]+) = ([^]*)/.exec(line) ?? [];
      return label ? { value: Number(value), label: label.trim() } : plainList(line);
    }),
};
/** A line for each, as "4 = 630": a step and its limit. */
const BANDS: Format<MeasureBand[]> = {
  write: (bands) => WORDS.write(bands.map(({ value, limit }) => ({ value, label: `${limit}` }))),
  read(text) {
    const lines = /^[\d.]+ = /.test(text) ? WORDS.read(text)! : [];
    const bands = lines.map(({ value, label }) => ({ limit: NUMBER.read(label) ?? NaN, value }));
    return bands[0] && bands.every(({ limit }) => !Number.isNaN(limit)) ? bands : undefined;
  },
};
const oneOf = <Word extends string>(...words: Word[]): Format<Word> => ({
  write: (word) => word,
  read: (text) => words.find((word) => word === text.toLowerCase()),
});

/** What a column's value is a field of. */
type Owner = 'row' | 'form' | 'skill' | 'scale' | 'measure';

/** A new field of a form, a skill or a measure needs a line here, and the compiler asks for it. */
const COLUMNS: { [Name in Field]-?: [string, Format<Required<Fields>[Name]>, ...Owner[]] } = {
  event: ['Event', TEXT, 'row'],
  skill: ['Skill', TEXT, 'row'],
  kind: ['Scored as', oneOf('rating', 'measure', 'choice', TRYOUT_SCALE), 'row'],
  weight: ['Weight', NUMBER, 'skill'],
  guidance: ['What to look for', TEXT, 'skill'],
  optional: ['Optional event', FLAG, 'row'],
  min: ['Min', NUMBER, 'scale'],
  max: ['Max', NUMBER, 'scale'],
  step: ['Step', NUMBER, 'scale'],
  lowIsBest: ['Lowest is best', FLAG, 'scale', 'measure'],
  stepLabels: ['Words', WORDS, 'form', 'skill'],
  wordsOnChips: ['Words on chips', FLAG, 'form', 'skill'],
  lowLabel: ['Low label', TEXT, 'form'],
  highLabel: ['High label', TEXT, 'form'],
  total: ['Points sheet', FLAG, 'form'],
  unit: ['Unit', TEXT, 'measure'],
  attempts: ['Attempts', NUMBER, 'measure'],
  take: ['Attempt that counts', oneOf('best', 'mean'), 'measure'],
  worst: ['Worst', NUMBER, 'measure'],
  best: ['Best', NUMBER, 'measure'],
  bands: ['Bands', BANDS, 'measure'],
  byPlace: ['Counts by place', FLAG, 'measure'],
  choices: ['Choices', WORDS, 'skill'],
  several: ['Several choices', FLAG, 'skill'],
};
const FIELDS = Object.keys(COLUMNS) as Field[];
const formatOf = (field: Field): Format<unknown> => COLUMNS[field][1];

function eventRows({ name: event, optional, skills }: FormEvent): Written[] {
  const rows = skills.map(({ name: skill, kind = 'rating', scale, measure, ...rest }) => {
    return { ...rest, ...(kind === 'measure' ? measure : scale), event, optional, skill, kind };
  });
  return rows[0] ? rows : [{ event, optional }];
}

/** A spreadsheet would turn "9-10" into a date. */
const bandHeading = ({ from, to }: RubricBand): string =>
  from === to ? String(from) : `${from} to ${to}`;

/** A row for the tryout's scale, then one per skill, with only the columns that the form uses. */
export function formCsv({ events, scale, ...words }: Form): string {
  const rows = events.flatMap(eventRows);
  rows.unshift({ ...words, ...scale, event: '', skill: '', kind: TRYOUT_SCALE });
  const fields = FIELDS.filter((field) => rows.some((row) => row[field] !== undefined));
  const bands = [...new Set(inOrder(rows.flatMap(({ rubric = [] }) => rubric)).map(bandHeading))];
  const lines = rows.map((row) => {
    const cells = fields.map((field) =>
      row[field] === undefined ? '' : formatOf(field).write(row[field]),
    );
    const texts = bands.map(
      (steps) => row.rubric?.find((band) => bandHeading(band) === steps)?.text ?? '',
    );
    return csvCells([...cells, ...texts.map(TEXT.write)]) + LINE_END;
  });
  return csvFile([...fields.map((field) => COLUMNS[field][0]), ...bands], lines);
}

/** One row, whose cells are taken as they are read. Those that remain are left out. */
class SharedRow {
  readonly unread = new Map<string, string>();

  constructor(headings: readonly string[], cells: readonly string[]) {
    for (const [at, text] of cells.entries()) {
      const isNamed = headings[at] && !this.unread.has(headings[at]);
      if (text) this.unread.set(isNamed ? headings[at]! : `Column ${at + 1}`, text);
    }
  }

  take(owner: Owner): Fields {
    const taken = FIELDS.flatMap((field) => {
      const [heading, format, ...owners] = COLUMNS[field];
      const text = owners.includes(owner) ? this.unread.get(heading) : undefined;
      const value = text && format.read(text);
      return value !== undefined && this.unread.delete(heading) ? [[field, value]] : [];
    });
    return Object.fromEntries(taken);
  }

  takeScale(): Pick<Form, 'scale'> {
    return this.unread.has('Max')
      ? { scale: { min: 0, max: 0, step: 1, ...this.take('scale') } }
      : {};
  }

  takeSkill(name: string, kind: Fields['kind']): FormSkill {
    const rubric = [...this.unread].flatMap(([heading, text]) =>
      /^\d\d?\d?(\.5)?( to [\d.]+)?$/.test(heading) && this.unread.delete(heading)
        ? { ...stepsIn(heading)[0]!, text }
        : [],
    );
    const skill = {
      weight: 1,
      ...this.take('skill'),
      name,
      ...(rubric[0] && { rubric }),
    } as FormSkill;
    if (kind === 'measure') return { ...skill, kind, measure: this.take('measure') };
    return kind === 'choice' ? { ...skill, kind } : { ...skill, ...this.takeScale() };
  }
}

/** `undefined` unless the rows, header first, are of a shared form. */
export function readShared([header, ...rows]: readonly Row[]): Reading | undefined {
  const kinds = header!.cells.indexOf(COLUMNS.kind[0]);
  if (!rows.some(({ cells }) => cells[kinds] === TRYOUT_SCALE)) return undefined;
  const form: Form = { events: [] };
  const lines: ReadLine[] = [];
  for (const { line, cells } of rows) {
    const row = new SharedRow(header!.cells, cells);
    const shown = { line, marker: '', indent: 0, style: '', gap: 0, leftOut: [] };
    const last = form.events.at(-1)?.name;
    const { event: named, skill: name, kind, ...flags } = row.take('row');
    const event = named ?? last ?? (name && DEFAULT_EVENT);
    if (event && event !== last) {
      form.events.push({ name: event, ...flags, skills: [] });
      lines.push({ ...shown, part: 'event', text: event });
    }
    if (name) {
      const skill = row.takeSkill(name, kind);
      form.events.at(-1)!.skills.push(skill);
      lines.push({ ...shown, part: 'skill', text: name, skill });
    } else if (kind === TRYOUT_SCALE) Object.assign(form, row.take('form'), row.takeScale());
    for (const text of [...row.unread].map((cell) => cell.join(': '))) {
      lines.push({ ...shown, part: 'leftOut', text, leftOut: wordsOf(text) });
    }
  }
  return { form, lines, warnings: [], isExact: true };
}
